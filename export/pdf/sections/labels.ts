import chunk from 'lodash/chunk';
import {formatPercent} from '../../../analysis/format/values';
import type {Detection} from '../../../analysis/objects/types';
import {sliceFrame, splitIntoColumns, type Frame} from '../frame';
import type {PageCanvas} from '../PageCanvas';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {COLORS, COLUMN_GAP, TEXT_STYLES} from '../styles';
import {drawEmptySection, drawFailedSection, drawHeading} from './heading';

const COLUMN_COUNT = 2;
const ROW_HEIGHT = 26;
const BAR = {offsetY: 16, height: 3};
/** From the end of the label to the kind, on the same baseline. */
const KIND_OFFSET = {x: 5, y: 1.5};

const drawLabel = (
  canvas: PageCanvas,
  frame: Frame,
  {label, kind, confidence}: Detection,
): void => {
  const labelEndX = canvas.drawText(label, frame, TEXT_STYLES.bodyStrong);
  canvas.drawText(
    PDF_STRINGS.labelKinds[kind],
    {...sliceFrame(frame, KIND_OFFSET.y), x: labelEndX + KIND_OFFSET.x},
    TEXT_STYLES.caption,
  );
  canvas.drawText(formatPercent(confidence), frame, TEXT_STYLES.body, 'right');

  const track = sliceFrame(frame, BAR.offsetY, BAR.height);
  const bar = {...track, width: track.width * confidence};
  canvas.drawRectangle(track, COLORS.divider, BAR.height / 2);
  canvas.drawRectangle(bar, COLORS.accent, BAR.height / 2);
};

export const drawLabels = async (
  flow: PageFlow,
  detections: Detection[] | null,
): Promise<void> => {
  if (!detections) {
    return drawFailedSection(flow, PDF_STRINGS.labels);
  }
  if (detections.length === 0) {
    return drawEmptySection(flow, PDF_STRINGS.labels, PDF_STRINGS.noLabels);
  }
  await drawHeading(flow, PDF_STRINGS.labels);
  for (const rowDetections of chunk(detections, COLUMN_COUNT)) {
    const {canvas, frame} = await flow.addRow(ROW_HEIGHT);
    const columns = splitIntoColumns(frame, COLUMN_COUNT, COLUMN_GAP);
    rowDetections.forEach((detection, index) =>
      drawLabel(canvas, columns[index], detection),
    );
  }
};
