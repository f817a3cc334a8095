import {decodePDFRawStream, PDFDocument, PDFName} from 'pdf-lib';

const TEXT_OPERATOR_PATTERN = /\/(\w+) [\d.]+ Tf\n(\S+) (\S+) Td\n<(\w*)> Tj/g;

const getNestedEntry = (dictionary, ...keys) =>
  keys.reduce(
    (parent, key) =>
      parent.lookup(typeof key === 'number' ? key : PDFName.of(key)),
    dictionary,
  );

const readStream = stream => Buffer.from(decodePDFRawStream(stream).decode());

const getFont = (page, weight) =>
  getNestedEntry(page.node, 'Resources', 'Font', weight);

/** Maps each glyph's hexadecimal code to its character, as a PDF viewer does. */
const readCharacterMap = font => {
  const cmap = readStream(getNestedEntry(font, 'ToUnicode')).toString();
  return new Map(
    [...cmap.matchAll(/<(\w{4})> <(\w+)>/g)].map(([, code, utf16]) => [
      code,
      Buffer.from(utf16, 'hex').swap16().toString('utf16le'),
    ]),
  );
};

const readPageLines = page => {
  const characterMaps = {
    regular: readCharacterMap(getFont(page, 'regular')),
    semibold: readCharacterMap(getFont(page, 'semibold')),
  };
  const content = readStream(
    getNestedEntry(page.node, 'Contents', 0),
  ).toString();
  return [...content.matchAll(TEXT_OPERATOR_PATTERN)].map(
    ([, weight, x, y, codes]) => ({
      text: codes.replace(/.{4}/g, code => characterMaps[weight].get(code)),
      x: Number(x),
      y: Number(y),
    }),
  );
};

/** Returns each page's lines as {text, x, y}, with y from the bottom. */
export const readPdfPages = async bytes =>
  (await PDFDocument.load(bytes)).getPages().map(readPageLines);

/** Returns the embedded font file, and the character of each glyph code. */
export const readPdfFont = async (bytes, weight) => {
  const font = getFont((await PDFDocument.load(bytes)).getPage(0), weight);
  const file = getNestedEntry(
    font,
    'DescendantFonts',
    0,
    'FontDescriptor',
    'FontFile2',
  );
  return {
    fontBytes: new Uint8Array(readStream(file)),
    characterMap: readCharacterMap(font),
  };
};
