/** The chunks that determine a PNG's pixels, their colors and their density. */
export const IMAGE_CHUNK_TYPES = [
  'IHDR',
  'PLTE',
  'tRNS',
  'IDAT',
  'IEND',
  'iCCP',
  'sRGB',
  'gAMA',
  'cHRM',
  'cICP',
  'mDCV',
  'cLLI',
  'sBIT',
  'pHYs',
];

/** Numeric hints for viewers, such as a background color or Apple's row index. */
export const HINT_CHUNK_TYPES = [
  'bKGD',
  'hIST',
  'oFFs',
  'iDOT',
  'caNv',
  'orNT',
  'vpAg',
];
