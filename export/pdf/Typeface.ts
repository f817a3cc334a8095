import {PDFHexString, type PDFDocument, type PDFFont} from 'pdf-lib';
import {yieldToEventLoop} from '../../analysis/batching';
import type {FontLoader, PdfFontWeight} from '../../services/Services';
import {fontkitAdapter, parseFont} from './fontkitAdapter';

export const REPLACEMENT_CHARACTER = '□';

interface Glyph {
  hexCode: string;
  /** At font size 1. */
  width: number;
  isReplacement: boolean;
}

interface EncodedText {
  hexString: PDFHexString;
  width: number;
  hasReplacement: boolean;
}

/** An embedded font. It caches glyphs because pdf-lib looks each one up on every call. */
export class Typeface {
  private readonly glyphs = new Map<string, Glyph>();

  constructor(
    readonly font: PDFFont,
    private readonly hasGlyph: (character: string) => boolean,
  ) {}

  measureText(text: string, size: number): number {
    let width = 0;
    for (const character of text) {
      width += this.getGlyph(character).width;
    }
    return width * size;
  }

  encodeText(text: string, size: number): EncodedText {
    const hexCodes: string[] = [];
    let width = 0;
    let hasReplacement = false;
    for (const character of text) {
      const glyph = this.getGlyph(character);
      hexCodes.push(glyph.hexCode);
      width += glyph.width * size;
      hasReplacement ||= glyph.isReplacement;
    }
    const hexString = PDFHexString.of(hexCodes.join(''));
    return {hexString, width, hasReplacement};
  }

  private getGlyph(character: string): Glyph {
    return this.glyphs.get(character) ?? this.loadGlyph(character);
  }

  private loadGlyph(character: string): Glyph {
    const isReplacement = !this.hasGlyph(character);
    const drawnCharacter = isReplacement ? REPLACEMENT_CHARACTER : character;
    const glyph = {
      hexCode: this.font.encodeText(drawnCharacter).asString(),
      width: this.font.widthOfTextAtSize(drawnCharacter, 1),
      isReplacement,
    };
    this.glyphs.set(character, glyph);
    return glyph;
  }
}

export type Typefaces = Record<PdfFontWeight, Typeface>;

export const embedTypeface = async (
  document: PDFDocument,
  fontLoader: FontLoader,
  weight: PdfFontWeight,
): Promise<Typeface> => {
  const bytes = await fontLoader.loadPdfFont(weight);
  await yieldToEventLoop();
  const parsedFont = parseFont(bytes);
  document.registerFontkit(fontkitAdapter);
  return new Typeface(
    await document.embedFont(bytes, {subset: true}),
    character => parsedFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
};
