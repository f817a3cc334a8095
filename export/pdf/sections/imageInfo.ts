import {describeImageInfo} from '../../../analysis/format/properties';
import type {ImageInfo} from '../../../analysis/metadata/types';
import {insetFrame, sliceFrame, splitIntoColumns} from '../frame';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {CARD, COLORS, TEXT_STYLES} from '../styles';
import {drawFailedSection, drawHeading} from './heading';
import {drawPropertyTable} from './propertyTable';

const TILE_HEIGHT = 52;
const TILE_OFFSETS_Y = {value: -4, label: 19};

export const drawKeyFigures = async (
  flow: PageFlow,
  info: ImageInfo | null,
): Promise<void> => {
  if (!info) {
    return;
  }
  const {highlights, details} = describeImageInfo(info);
  const [dimensions] = details;
  const figures = [dimensions, ...highlights];
  flow.addGap(CARD.padding);
  const {canvas, frame} = await flow.addRow(TILE_HEIGHT);
  splitIntoColumns(frame, figures.length, CARD.gap).forEach((tile, index) => {
    const {label, value} = figures[index];
    const content = insetFrame(tile, CARD.padding);
    const valueFrame = sliceFrame(content, TILE_OFFSETS_Y.value);
    const labelFrame = sliceFrame(content, TILE_OFFSETS_Y.label);
    canvas.drawRectangle(tile, COLORS.card, CARD.radius);
    canvas.drawText(value ?? '', valueFrame, TEXT_STYLES.figure);
    canvas.drawText(label, labelFrame, TEXT_STYLES.caption);
  });
};

export const drawImageInfo = async (
  flow: PageFlow,
  info: ImageInfo | null,
): Promise<void> => {
  if (!info) {
    return drawFailedSection(flow, PDF_STRINGS.imageInfo);
  }
  await drawHeading(flow, PDF_STRINGS.imageInfo);
  await drawPropertyTable(flow, describeImageInfo(info).details);
};
