import {
  appendBezierCurve,
  fill,
  lineTo,
  moveTo,
  rectangle,
  type PDFOperator,
} from 'pdf-lib';
import type {Frame} from './frame';

/** Relative to the radius: the distance from a corner to the Bézier control points of its arc. */
const CONTROL_POINT_INSET = 0.4477;

// pdf-lib would write all 17 digits of a number.
export const roundLength = (length: number): number =>
  Math.round(length * 100) / 100;

const getEdges = ({x, y, width, height}: Frame, inset: number) => ({
  left: roundLength(x + inset),
  right: roundLength(x + width - inset),
  bottom: roundLength(y + inset),
  top: roundLength(y + height - inset),
});

/** Fills frame, which is in PDF coordinates. pdf-lib has no rounded rectangle. */
export const createRectangleOperators = (
  frame: Frame,
  maxRadius: number,
): PDFOperator[] => {
  const {left, right, bottom, top} = getEdges(frame, 0);
  if (maxRadius === 0) {
    const width = roundLength(frame.width);
    return [rectangle(left, bottom, width, roundLength(frame.height)), fill()];
  }
  const radius = Math.min(maxRadius, frame.width / 2, frame.height / 2);
  const arc = getEdges(frame, radius);
  const control = getEdges(frame, radius * CONTROL_POINT_INSET);
  // prettier-ignore
  return [
    moveTo(arc.right, bottom),
    appendBezierCurve(control.right, bottom, right, control.bottom, right, arc.bottom),
    lineTo(right, arc.top),
    appendBezierCurve(right, control.top, control.right, top, arc.right, top),
    lineTo(arc.left, top),
    appendBezierCurve(control.left, top, left, control.top, left, arc.top),
    lineTo(left, arc.bottom),
    appendBezierCurve(left, control.bottom, control.left, bottom, arc.left, bottom),
    fill(),
  ];
};
