import {decodeLatin1, encodeUtf8} from '../../imaging/bytes';

// Both terms of a rational are 32-bit integers.
const MAX_TERM = 1e9;
const RECIPROCAL_TOLERANCE = 1e-6;
const UNITS_PER_SECOND = 100_000;
const UNITS_PER_MINUTE = 60 * UNITS_PER_SECOND;
const UNITS_PER_DEGREE = 60 * UNITS_PER_MINUTE;

export const encodeText = (text: string | null) => {
  if (text === null) {
    return null;
  }
  const bytes = decodeLatin1(encodeUtf8(text));
  // TIFF values start at even offsets. piexifjs adds one NUL and no padding.
  return bytes.length % 2 === 0 ? `${bytes}\0` : bytes;
};

/** value is not negative. An exposure of 1/250 s keeps those terms. */
export const encodeRational = (value: number | null) => {
  if (value === null) {
    return null;
  }
  const reciprocal = Math.round(1 / value);
  if (Math.abs(value * reciprocal - 1) < RECIPROCAL_TOLERANCE) {
    return [1, reciprocal];
  }
  let denominator = 1;
  while (
    !Number.isInteger(value * denominator) &&
    Math.max(value, 1) * denominator * 10 <= MAX_TERM
  ) {
    denominator *= 10;
  }
  return [Math.min(Math.round(value * denominator), MAX_TERM), denominator];
};

/** Returns unsigned degrees, minutes and seconds as rationals. */
export const encodeCoordinate = (degrees: number) => {
  const units = Math.round(Math.abs(degrees) * UNITS_PER_DEGREE);
  return [
    [Math.floor(units / UNITS_PER_DEGREE), 1],
    [Math.floor((units % UNITS_PER_DEGREE) / UNITS_PER_MINUTE), 1],
    [units % UNITS_PER_MINUTE, UNITS_PER_SECOND],
  ];
};

/** Converts `2024-07-16T14:03:05` to `2024:07:16 14:03:05`. */
export const encodeDateTime = (takenAt: string | null) =>
  takenAt?.replace(/-/g, ':').replace('T', ' ') ?? null;
