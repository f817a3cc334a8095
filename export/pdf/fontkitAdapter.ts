import {create, registerFormat, type Font, type Subset} from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';
import type {PDFDocument} from 'pdf-lib';

type PdfLibFontkit = Parameters<PDFDocument['registerFontkit']>[0];

const TABLE_DIRECTORY = {countOffset: 4, firstRecordOffset: 12, recordSize: 16};
/** `post` in ASCII. */
const POST_TABLE_TAG = 0x706f7374;
// What pdf-lib would read from Inter's head and post tables.
const UPRIGHT_PROPORTIONAL_STYLE = {
  italicAngle: 0,
  head: {macStyle: {italic: false}},
  post: {isFixedPitch: false},
};

// fontkit's main entry point would also load WOFF support and every script shaper.
registerFormat(TTFFont);

export const parseFont = (bytes: Uint8Array): Font => create(bytes) as Font;

// Otherwise the first metric decodes the table's 3,000 glyph names, which stalls Hermes.
const hidePostTable = (bytes: Uint8Array): Uint8Array => {
  const {countOffset, firstRecordOffset, recordSize} = TABLE_DIRECTORY;
  const copy = new Uint8Array(bytes);
  const view = new DataView(copy.buffer);
  for (let index = 0; index < view.getUint16(countOffset); index++) {
    const tagOffset = firstRecordOffset + index * recordSize;
    if (view.getUint32(tagOffset) === POST_TABLE_TAG) {
      view.setUint32(tagOffset, 0);
    }
  }
  return copy;
};

/** pdf-lib reads a subset as a stream, and fontkit returns it whole. */
const adaptSubset = (subset: Subset) => ({
  includeGlyph: subset.includeGlyph.bind(subset),
  encodeStream: () => ({
    on(event: string, listener: (bytes?: Uint8Array) => void) {
      if (event === 'data') {
        listener(subset.encode());
      } else if (event === 'end') {
        listener();
      }
      return this;
    },
  }),
});

/** Returns the members of a font that pdf-lib uses to embed a subset. */
const adaptFont = (font: Font) => ({
  postscriptName: font.postscriptName,
  unitsPerEm: font.unitsPerEm,
  ascent: font.ascent,
  descent: font.descent,
  capHeight: font.capHeight,
  xHeight: font.xHeight,
  bbox: font.bbox,
  ...UPRIGHT_PROPORTIONAL_STYLE,
  createSubset: () => adaptSubset(font.createSubset()),
  // Shaping takes over 100 ms on Hermes, and pdf-lib ignores the positions that it computes.
  layout: (text: string) => ({glyphs: font.glyphsForString(text)}),
});

/** Replaces @pdf-lib/fontkit, a fork whose subsets of Inter lose most glyphs. */
export const fontkitAdapter = {
  create: (bytes: Uint8Array) => adaptFont(parseFont(hidePostTable(bytes))),
} as unknown as PdfLibFontkit;
