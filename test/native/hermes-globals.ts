/** Deletes what Node has and Hermes lacks. Modules loaded earlier keep their references. */
export const simulateHermesGlobals = () => {
  const missingProperties = [
    [
      global,
      [
        'Buffer',
        'crypto',
        'DecompressionStream',
        'DOMParser',
        'structuredClone',
        'TextDecoder',
        'WebAssembly',
      ],
    ],
    [Array.prototype, ['toSorted']],
    [Uint8Array, ['fromBase64']],
    [Uint8Array.prototype, ['toBase64']],
    [
      Intl,
      [
        'DisplayNames',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
      ],
    ],
  ];
  for (const [owner, names] of missingProperties) {
    names.forEach(name => delete owner[name]);
  }
  // Libraries select their code paths for a phone by these globals.
  global.HermesInternal = {};
  global.RN$Bridgeless = true;
};
