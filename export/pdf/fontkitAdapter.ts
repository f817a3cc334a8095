import {create, registerFormat, type Font, type Subset} from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';
import type {PDFDocument} from 'pdf-lib';

type PdfLibFontkit = Parameters<PDFDocument['registerFontkit']>[0];

// fontkit's main entry point would also load WOFF support and every script shaper.
registerFormat(TTFFont);

export const parseFont = (bytes: Uint8Array): Font => create(bytes) as Font;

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

const adaptFont = (font: Font) => {
  const subset = adaptSubset(font.createSubset());
  return Object.assign(font, {
    createSubset: () => subset,
    // Shaping takes over 100 ms on Hermes, and pdf-lib ignores the positions that it computes.
    layout: (text: string) => ({glyphs: font.glyphsForString(text)}),
  });
};

/** Replaces @pdf-lib/fontkit, a fork whose subsets of Inter lose most glyphs. */
export const fontkitAdapter = {
  create: (bytes: Uint8Array) => adaptFont(parseFont(bytes)),
} as unknown as PdfLibFontkit;
