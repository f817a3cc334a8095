import {yieldToEventLoop} from '../../../analysis/batching';
import {
  computeHistogramCurves,
  isGreyHistogram,
  type HistogramChannel,
} from '../../../analysis/color/histogramCurves';
import type {Histogram} from '../../../analysis/color/types';
import {insetFrame, sliceFrame, type Frame} from '../frame';
import type {PageCanvas} from '../PageCanvas';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {CARD, COLORS, parseColor, TEXT_STYLES} from '../styles';
import {drawFailedSection, drawHeading} from './heading';

const CARD_HEIGHT = 138;
const PLOT = {offsetY: 16, height: 86};
const AXIS_OFFSET_Y = 106;
const LEGEND = {markerSize: 6, markerOffsetY: 2.5, textOffsetX: 10, gap: 12};
const FILL_OPACITY = 0.28;
const STROKE_WIDTH = 0.75;
const CHANNEL_COLORS = {
  r: parseColor('#FF5A52'),
  g: parseColor('#3FCF6E'),
  b: parseColor('#4D9BFF'),
  luma: COLORS.textPrimary,
};

const buildAreaPath = (curve: number[], {width, height}: Frame): string => {
  const binWidth = width / (curve.length - 1);
  const segments = curve.map(
    (value, bin) =>
      `L${(bin * binWidth).toFixed(1)} ${((1 - value) * height).toFixed(1)}`,
  );
  return `M0 ${height}${segments.join('')}V${height}`;
};

const drawLegend = (
  canvas: PageCanvas,
  frame: Frame,
  channels: HistogramChannel[],
): void => {
  const {markerSize, markerOffsetY, textOffsetX, gap} = LEGEND;
  let x = frame.x;
  for (const channel of channels) {
    canvas.drawRectangle(
      {x, y: frame.y + markerOffsetY, width: markerSize, height: markerSize},
      CHANNEL_COLORS[channel],
      markerSize / 2,
    );
    const textEndX = canvas.drawText(
      PDF_STRINGS.channels[channel],
      {...frame, x: x + textOffsetX},
      TEXT_STYLES.caption,
    );
    x = textEndX + gap;
  }
};

const drawAxis = (canvas: PageCanvas, frame: Frame): void => {
  canvas.drawText(PDF_STRINGS.shadows, frame, TEXT_STYLES.caption);
  canvas.drawText(PDF_STRINGS.midtones, frame, TEXT_STYLES.caption, 'center');
  canvas.drawText(PDF_STRINGS.highlights, frame, TEXT_STYLES.caption, 'right');
};

export const drawHistogram = async (
  flow: PageFlow,
  histogram: Histogram | null,
): Promise<void> => {
  if (!histogram) {
    return drawFailedSection(flow, PDF_STRINGS.histogram);
  }
  const channels: HistogramChannel[] = isGreyHistogram(histogram)
    ? ['luma']
    : ['r', 'g', 'b', 'luma'];
  const curves = computeHistogramCurves(histogram, channels);

  await drawHeading(flow, PDF_STRINGS.histogram, CARD_HEIGHT);
  const {canvas, frame} = await flow.addRow(CARD_HEIGHT);
  const content = insetFrame(frame, CARD.padding);
  const plot = sliceFrame(content, PLOT.offsetY, PLOT.height);
  canvas.drawRectangle(frame, COLORS.card, CARD.radius);
  drawLegend(canvas, content, channels);
  drawAxis(canvas, sliceFrame(content, AXIS_OFFSET_Y));
  for (const [index, channel] of channels.entries()) {
    await yieldToEventLoop();
    const isLineOnly = channel === 'luma' && channels.length > 1;
    canvas.drawPath(buildAreaPath(curves[index], plot), plot, {
      color: isLineOnly ? undefined : CHANNEL_COLORS[channel],
      opacity: FILL_OPACITY,
      borderColor: CHANNEL_COLORS[channel],
      borderWidth: STROKE_WIDTH,
    });
  }
};
