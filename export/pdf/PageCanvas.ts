import {
  beginText,
  endText,
  LineCapStyle,
  moveText,
  PDFContentStream,
  PDFName,
  setFillingColor,
  setFontAndSize,
  showText,
  type Color,
  type PDFImage,
  type PDFPage,
  type PDFPageDrawSVGOptions,
} from 'pdf-lib';
import type {Point} from '../../analysis/geometry';
import type {Frame} from './frame';
import {createRectangleOperators, roundLength} from './operators';
import {COLORS, PAGE, type TextStyle} from './styles';
import type {Typefaces} from './Typeface';

/** Relative to the font size. */
const CAP_HEIGHT = 0.73;
const DIVIDER_THICKNESS = 0.5;
/** The fraction of the spare width that goes before the text. */
const ALIGNMENTS = {left: 0, center: 0.5, right: 1};

const flipFrame = (frame: Frame): Frame => ({
  ...frame,
  y: PAGE.height - frame.y - frame.height,
});

// Compressing a full page of text, as pdf-lib does by default, would stall Hermes.
const addUncompressedStream = (page: PDFPage): PDFContentStream => {
  const {context} = page.doc;
  const stream = PDFContentStream.of(context.obj({}), [], false);
  page.node.addContentStream(context.register(stream));
  return stream;
};

/**
 * Draws on one page. Unlike in PDF, y runs down from the top. Images and paths
 * lie above rectangles and text.
 */
export class PageCanvas {
  hasReplacedCharacters = false;
  private readonly stream: PDFContentStream;

  constructor(
    private readonly page: PDFPage,
    private readonly typefaces: Typefaces,
  ) {
    this.stream = addUncompressedStream(page);
    for (const [weight, {font}] of Object.entries(typefaces)) {
      page.node.setFontDictionary(PDFName.of(weight), font.ref);
    }
  }

  /** Draws one line at the top of frame, and returns the x at which it ends. */
  drawText(
    text: string,
    frame: Frame,
    {weight, size, lineHeight, color}: TextStyle,
    alignment: keyof typeof ALIGNMENTS = 'left',
  ): number {
    const encoded = this.typefaces[weight].encodeText(text, size);
    const x = frame.x + (frame.width - encoded.width) * ALIGNMENTS[alignment];
    const baselineY = frame.y + (lineHeight + size * CAP_HEIGHT) / 2;
    this.stream.push(
      beginText(),
      setFillingColor(color),
      setFontAndSize(weight, size),
      moveText(roundLength(x), roundLength(PAGE.height - baselineY)),
      showText(encoded.hexString),
      endText(),
    );
    this.hasReplacedCharacters ||= encoded.hasReplacement;
    return x + encoded.width;
  }

  drawLines(lines: string[], frame: Frame, style: TextStyle): void {
    lines.forEach((line, index) =>
      this.drawText(
        line,
        {...frame, y: frame.y + index * style.lineHeight},
        style,
      ),
    );
  }

  drawRectangle(frame: Frame, color: Color, radius = 0): void {
    this.stream.push(
      setFillingColor(color),
      ...createRectangleOperators(flipFrame(frame), radius),
    );
  }

  /** Draws a line along the top of frame. */
  drawDivider(frame: Frame): void {
    this.drawRectangle({...frame, height: DIVIDER_THICKNESS}, COLORS.divider);
  }

  drawImage(image: PDFImage, frame: Frame): void {
    this.page.drawImage(image, flipFrame(frame));
  }

  /** The coordinates of svgPath are relative to origin. */
  drawPath(
    svgPath: string,
    origin: Point,
    options: PDFPageDrawSVGOptions,
  ): void {
    this.page.drawSvgPath(svgPath, {
      x: origin.x,
      y: PAGE.height - origin.y,
      borderLineCap: LineCapStyle.Round,
      ...options,
    });
  }
}
