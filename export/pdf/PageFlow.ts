import type {PDFDocument} from 'pdf-lib';
import {yieldAfterTimeSlice} from '../../analysis/batching';
import type {Frame} from './frame';
import {PageCanvas} from './PageCanvas';
import {CONTENT_BOTTOM, CONTENT_WIDTH, PAGE, type TextStyle} from './styles';
import type {Typefaces} from './Typeface';
import {wrapText} from './wrapText';

/** Lays rows out from top to bottom, and adds pages as they fill. */
export class PageFlow {
  readonly canvases: PageCanvas[] = [];
  private nextY = PAGE.margin;

  constructor(
    private readonly document: PDFDocument,
    private readonly typefaces: Typefaces,
  ) {
    this.addPage();
  }

  /** Starts a new page unless height still fits on the current one. */
  ensureSpace(height: number): void {
    if (this.nextY + height > CONTENT_BOTTOM) {
      this.addPage();
    }
  }

  addGap(height: number): void {
    this.nextY += height;
  }

  /** Every section draws through this method, so this is where drawing yields. */
  async addRow(height: number): Promise<{canvas: PageCanvas; frame: Frame}> {
    await yieldAfterTimeSlice();
    this.ensureSpace(height);
    const frame = {x: PAGE.margin, y: this.nextY, width: CONTENT_WIDTH, height};
    this.nextY += height;
    return {canvas: this.canvases[this.canvases.length - 1], frame};
  }

  wrapText(text: string, maxWidth: number, style: TextStyle): Iterable<string> {
    const typeface = this.typefaces[style.weight];
    return wrapText(text, maxWidth, part =>
      typeface.measureText(part, style.size),
    );
  }

  private addPage(): void {
    const page = this.document.addPage([PAGE.width, PAGE.height]);
    this.canvases.push(new PageCanvas(page, this.typefaces));
    this.nextY = PAGE.margin;
  }
}
