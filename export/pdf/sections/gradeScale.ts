import {GRADE_SCALES} from '../../../analysis/quality/grades';
import {GRADE_LABELS} from '../../../analysis/quality/strings';
import type {Grade, QualityMetricName} from '../../../analysis/quality/types';
import {insetFrame, type Frame} from '../frame';
import type {PageCanvas} from '../PageCanvas';
import {COLORS, parseColor, TEXT_STYLES} from '../styles';

const BADGE = {width: 34, height: 15};
const BAND_GAP = 1.5;
const MARKER = {size: 11, ringWidth: 2};
const GRADE_COLORS = {
  good: {text: '#146C36', badge: '#D7E8DD', band: '#4C9468'},
  fair: {text: '#7D5400', badge: '#F0E4C8', band: '#D2A847'},
  poor: {text: '#B3261E', badge: '#F5DAD8', band: '#D2726C'},
};

/** Draws the badge in the top-right corner of frame. */
export const drawGradeBadge = (
  canvas: PageCanvas,
  frame: Frame,
  grade: Grade,
): void => {
  const colors = GRADE_COLORS[grade];
  const badge = {x: frame.x + frame.width - BADGE.width, y: frame.y, ...BADGE};
  const style = {
    ...TEXT_STYLES.captionStrong,
    lineHeight: BADGE.height,
    color: parseColor(colors.text),
  };
  canvas.drawRectangle(badge, parseColor(colors.badge), BADGE.height / 2);
  canvas.drawText(GRADE_LABELS[grade], badge, style, 'center');
};

/** Fills frame with the metric's bands, and marks value on them. */
export const drawGradeScale = (
  canvas: PageCanvas,
  frame: Frame,
  metricName: QualityMetricName,
  value: number,
): void => {
  const bands = GRADE_SCALES[metricName];
  const maxValue = bands[bands.length - 1].upTo;
  const getX = (scaleValue: number) =>
    frame.x + frame.width * Math.min(1, scaleValue / maxValue);

  bands.forEach(({upTo, grade}, index) => {
    const x = index === 0 ? frame.x : getX(bands[index - 1].upTo) + BAND_GAP;
    canvas.drawRectangle(
      {...frame, x, width: getX(upTo) - x},
      parseColor(GRADE_COLORS[grade].band),
      frame.height / 2,
    );
  });

  const radius = MARKER.size / 2;
  const ring = {
    x: getX(value) - radius,
    y: frame.y + frame.height / 2 - radius,
    width: MARKER.size,
    height: MARKER.size,
  };
  const marker = insetFrame(ring, MARKER.ringWidth);
  canvas.drawRectangle(ring, COLORS.card, radius);
  canvas.drawRectangle(marker, COLORS.textPrimary, radius);
};
