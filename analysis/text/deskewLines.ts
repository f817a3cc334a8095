import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import type {Point, Size} from '../geometry';
import type {Row} from './layout';
import type {TextLine} from './types';

/** Radians. Lines that differ by more belong to different texts. */
const MAX_ANGLE_DIFFERENCE = Math.PI / 6;
const DIRECTION_COUNT = 24;
/** The number of lines above and below a line that give its local slope. */
const SLOPE_WINDOW_RADIUS = 4;

/** Pixels and radians. */
interface LineGeometry {
  line: TextLine;
  center: Point;
  length: number;
  thickness: number;
  angle: number;
}

const measureLine = (line: TextLine, {width, height}: Size): LineGeometry => {
  const [topLeft, topRight, bottomRight, bottomLeft] = line.corners.map(
    ({x, y}) => ({x: x * width, y: y * height}),
  );
  const deltaX = (topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) / 2;
  const deltaY = (topRight.y - topLeft.y + bottomRight.y - bottomLeft.y) / 2;
  return {
    line,
    center: {
      x: (topLeft.x + bottomLeft.x + deltaX) / 2,
      y: (topLeft.y + bottomLeft.y + deltaY) / 2,
    },
    length: Math.max(1, Math.hypot(deltaX, deltaY)),
    thickness: Math.max(
      1,
      Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    ),
    angle: Math.atan2(deltaY, deltaX),
  };
};

/** Returns a value from -π to π. */
const subtractAngles = (first: number, second: number): number =>
  Math.atan2(Math.sin(first - second), Math.cos(first - second));

/** Returns the direction, to the nearest 15°, in which most of the text runs. */
const findDominantDirection = (geometries: LineGeometry[]): number => {
  const step = (2 * Math.PI) / DIRECTION_COUNT;
  const lengths = new Array<number>(DIRECTION_COUNT).fill(0);
  for (const {angle, length} of geometries) {
    const index =
      (Math.round(angle / step) + DIRECTION_COUNT) % DIRECTION_COUNT;
    lengths[index] += length;
  }
  return lengths.indexOf(Math.max(...lengths)) * step;
};

// The weight is the squared length because a short line's angle is imprecise.
const computeMeanAngle = (geometries: LineGeometry[], direction = 0): number =>
  direction +
  sumBy(
    geometries,
    ({angle, length}) => subtractAngles(angle, direction) * length * length,
  ) /
    sumBy(geometries, ({length}) => length * length);

const rotateLine = (geometry: LineGeometry, angle: number): LineGeometry => {
  const {x, y} = geometry.center;
  return {
    ...geometry,
    center: {
      x: x * Math.cos(angle) - y * Math.sin(angle),
      y: x * Math.sin(angle) + y * Math.cos(angle),
    },
    angle: geometry.angle + angle,
  };
};

const createUprightRows = (
  geometries: LineGeometry[],
  direction: number,
): Row[] => {
  const pageAngle = computeMeanAngle(geometries, direction);
  const rotated = geometries
    .map(geometry => rotateLine(geometry, -pageAngle))
    .sort((first, second) => first.center.y - second.center.y);
  const pageCenterX = sumBy(rotated, ({center}) => center.x) / rotated.length;
  return rotated.map(({line, center, length, thickness}, index) => {
    // Perspective leaves a slope that changes down the page.
    const neighbors = rotated.slice(
      Math.max(0, index - SLOPE_WINDOW_RADIUS),
      index + SLOPE_WINDOW_RADIUS + 1,
    );
    const slope = Math.tan(computeMeanAngle(neighbors));
    const centerY = center.y - slope * (center.x - pageCenterX);
    return {
      text: line.text,
      characterWidth: length / line.text.length,
      lines: [line],
      left: center.x - length / 2,
      right: center.x + length / 2,
      top: centerY - thickness / 2,
      bottom: centerY + thickness / 2,
    };
  });
};

/** Returns the upright rows of each text direction, the dominant one first. */
export const deskewLines = (lines: TextLine[], imageSize: Size): Row[][] => {
  const rowGroups: Row[][] = [];
  let remaining = lines
    .map(line => measureLine(line, imageSize))
    .filter(({length}) => Number.isFinite(length));
  while (remaining.length > 0) {
    const direction = findDominantDirection(remaining);
    const [aligned, others] = partition(
      remaining,
      ({angle}) =>
        Math.abs(subtractAngles(angle, direction)) <= MAX_ANGLE_DIFFERENCE,
    );
    rowGroups.push(createUprightRows(aligned, direction));
    remaining = others;
  }
  return rowGroups;
};
