import chunk from 'lodash/chunk';
import {
  describeQuality,
  type MetricDescription,
} from '../../../analysis/quality/describeQuality';
import type {QualityMetrics} from '../../../analysis/quality/types';
import {insetFrame, sliceFrame, splitIntoColumns, type Frame} from '../frame';
import type {PageCanvas} from '../PageCanvas';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {CARD, COLORS, CONTENT_WIDTH, TEXT_STYLES} from '../styles';
import {drawGradeBadge, drawGradeScale} from './gradeScale';
import {drawFailedSection, drawHeading} from './heading';

const COLUMN_COUNT = 2;
const TEXT_WIDTH = (CONTENT_WIDTH - CARD.gap) / COLUMN_COUNT - 2 * CARD.padding;
const OFFSETS_Y = {value: 14, detail: 25, scale: 46, explanation: 58};
const SCALE_HEIGHT = 3;
const DETAIL_GAP = 6;

const computeCardHeight = (explanationLineCount: number): number =>
  2 * CARD.padding +
  OFFSETS_Y.explanation +
  explanationLineCount * TEXT_STYLES.caption.lineHeight;

const drawMetricCard = (
  canvas: PageCanvas,
  card: Frame,
  metric: MetricDescription,
  explanationLines: string[],
): void => {
  const content = insetFrame(card, CARD.padding);
  canvas.drawRectangle(card, COLORS.card, CARD.radius);
  canvas.drawText(metric.title, content, TEXT_STYLES.bodyStrong);
  drawGradeBadge(canvas, content, metric.grade);
  const valueEndX = canvas.drawText(
    metric.valueText,
    sliceFrame(content, OFFSETS_Y.value),
    TEXT_STYLES.value,
  );
  canvas.drawText(
    metric.detail,
    {...sliceFrame(content, OFFSETS_Y.detail), x: valueEndX + DETAIL_GAP},
    TEXT_STYLES.caption,
  );
  const scale = sliceFrame(content, OFFSETS_Y.scale, SCALE_HEIGHT);
  drawGradeScale(canvas, scale, metric.name, metric.value);
  canvas.drawLines(
    explanationLines,
    sliceFrame(content, OFFSETS_Y.explanation),
    TEXT_STYLES.caption,
  );
};

export const drawQuality = async (
  flow: PageFlow,
  quality: QualityMetrics | null,
): Promise<void> => {
  if (!quality) {
    return drawFailedSection(flow, PDF_STRINGS.quality);
  }
  await drawHeading(flow, PDF_STRINGS.quality);
  for (const metrics of chunk(describeQuality(quality), COLUMN_COUNT)) {
    const explanations = metrics.map(({explanation}) =>
      Array.from(flow.wrapText(explanation, TEXT_WIDTH, TEXT_STYLES.caption)),
    );
    const lineCount = Math.max(...explanations.map(lines => lines.length));
    const {canvas, frame} = await flow.addRow(computeCardHeight(lineCount));
    splitIntoColumns(frame, COLUMN_COUNT, CARD.gap).forEach((card, index) =>
      drawMetricCard(canvas, card, metrics[index], explanations[index]),
    );
    flow.addGap(CARD.gap);
  }
};
