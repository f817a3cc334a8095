const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(projectDirectory, 'out', path.sep);

module.exports = mergeConfig(getDefaultConfig(projectDirectory), {
  watchFolders: [projectDirectory],
  resolver: {
    blockList: [
      new RegExp(`^${escapeRegExp(outputDirectory)}`),
      // ui-lib loads these native-only packages if it can resolve them.
      /node_modules.react-native-(haptic-feedback|linear-gradient)/,
    ],
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
