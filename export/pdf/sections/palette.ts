import {getReadableTextColor} from '../../../analysis/color/contrast';
import type {ColorSwatch} from '../../../analysis/color/types';
import {formatPercent, formatRgb} from '../../../analysis/format/values';
import {insetFrame, sliceFrame, splitIntoColumns, type Frame} from '../frame';
import type {PageCanvas} from '../PageCanvas';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {CARD, COLORS, parseColor, TEXT_STYLES} from '../styles';
import {drawFailedSection, drawHeading} from './heading';

const COLUMN_COUNT = 6;
const ROW_HEIGHT = 78;
const SAMPLE = {height: 48, radius: 6, padding: 7, outlineWidth: 0.5};
const OFFSETS_Y = {share: 25, hex: 53, rgb: 67};

const drawSwatch = (
  canvas: PageCanvas,
  frame: Frame,
  swatch: ColorSwatch,
): void => {
  const {bodyStrong, caption, captionStrong} = TEXT_STYLES;
  const sample = sliceFrame(frame, 0, SAMPLE.height);
  canvas.drawRectangle(sample, COLORS.divider, SAMPLE.radius);
  canvas.drawRectangle(
    insetFrame(sample, SAMPLE.outlineWidth),
    parseColor(swatch.hex),
    SAMPLE.radius - SAMPLE.outlineWidth,
  );
  canvas.drawText(
    formatPercent(swatch.share),
    sliceFrame(insetFrame(sample, SAMPLE.padding), OFFSETS_Y.share),
    {...captionStrong, color: parseColor(getReadableTextColor(swatch))},
  );
  canvas.drawText(swatch.hex, sliceFrame(frame, OFFSETS_Y.hex), bodyStrong);
  canvas.drawText(formatRgb(swatch), sliceFrame(frame, OFFSETS_Y.rgb), caption);
};

export const drawPalette = async (
  flow: PageFlow,
  swatches: ColorSwatch[] | null,
): Promise<void> => {
  if (!swatches) {
    return drawFailedSection(flow, PDF_STRINGS.palette);
  }
  await drawHeading(flow, PDF_STRINGS.palette, ROW_HEIGHT);
  const {canvas, frame} = await flow.addRow(ROW_HEIGHT);
  const columns = splitIntoColumns(frame, COLUMN_COUNT, CARD.gap);
  swatches.forEach((swatch, index) =>
    drawSwatch(canvas, columns[index], swatch),
  );
};
