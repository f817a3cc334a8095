// Each directory imports only from those after it.
const LAYERS = [
  'dev',
  'platform',
  'views',
  'components',
  'helpers',
  'store',
  'export',
  'storage',
  'imaging',
  'services',
  'analysis',
  'filters',
  'modules',
];
const TOOLING_DIRECTORIES = ['test', 'bench', 'scripts'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/out/', '/android/', '/ios/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, {target: 'dev', from: 'platform'}]},
    ],
    'react/react-in-jsx-scope': 'off',
    // Pixel and file-format code operates on bits.
    'no-bitwise': 'off',
    'no-restricted-imports': [
      'error',
      {
        name: 'react-native-ui-lib',
        message:
          'The index loads uilib-native, which is not linked. Import react-native-ui-lib/<component>.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.test.*', 'test/**'],
      env: {jest: true, node: true},
      rules: {'import/no-restricted-paths': 'off'},
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
