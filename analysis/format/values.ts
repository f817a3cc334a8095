import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import round from 'lodash/round';
import type {RgbColor} from '../color/types';
import type {Size} from '../geometry';
import type {ExifData} from '../metadata/types';

const SECONDS_PER_MINUTE = 60;
/** Seconds. Cameras show every shorter exposure as a fraction. */
const MAX_FRACTION_EXPOSURE = 0.25;
const DENOMINATOR_TOLERANCE = 0.02;
const MIN_MEGAPIXELS = 0.1;
const KILOBYTE = 1e3;
const MEGABYTE = 1e6;
const GIGABYTE = 1e9;
/** About one meter. */
const COORDINATE_DECIMALS = 5;

/** Applies formatValue unless value is null. */
export const formatNullable = <Value>(
  value: Value | null,
  formatValue: (value: Value) => string,
): string | null => (value === null ? null : formatValue(value));

const formatMinutes = (totalSeconds: number): string => {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
};

export const formatExposureTime = (seconds: number): string => {
  if (Math.round(seconds) > SECONDS_PER_MINUTE) {
    return formatMinutes(Math.round(seconds));
  }
  const denominator = Math.round(1 / seconds);
  const isUnitFraction =
    denominator > 1 &&
    Math.abs(1 / seconds - denominator) < DENOMINATOR_TOLERANCE;
  return seconds <= MAX_FRACTION_EXPOSURE || isUnitFraction
    ? `1/${denominator} s`
    : `${round(seconds, 1)} s`;
};

// Lenses faster than ƒ/1 are named with two decimals, as in ƒ/0.95.
export const formatFNumber = (fNumber: number): string =>
  `ƒ/${round(fNumber, fNumber < 1 ? 2 : 1)}`;

const formatIso = (iso: number): string => `ISO ${iso}`;

export const formatFocalLength = (millimeters: number): string =>
  `${round(millimeters, millimeters < 10 ? 1 : 0)} mm`;

export const formatMegapixels = (megapixels: number): string =>
  megapixels < MIN_MEGAPIXELS
    ? `<${MIN_MEGAPIXELS} MP`
    : `${round(megapixels, 1)} MP`;

/** Uses decimal units, as iOS and Android do. */
export const formatByteCount = (byteCount: number): string => {
  if (byteCount < KILOBYTE) {
    return `${byteCount} B`;
  }
  // The unit is chosen after rounding, so that 999,600 bytes is not "1000 KB".
  const kilobytes = Math.round(byteCount / KILOBYTE);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  const megabytes = round(byteCount / MEGABYTE, 1);
  if (megabytes < 1000) {
    return `${megabytes} MB`;
  }
  return `${round(byteCount / GIGABYTE, 1)} GB`;
};

export const formatDimensions = ({width, height}: Size): string =>
  `${width} × ${height}`;

export const formatPercent = (fraction: number): string => {
  const percent = Math.round(fraction * 100);
  return percent === 0 && fraction > 0 ? '<1%' : `${percent}%`;
};

export const formatRgb = ({r, g, b}: RgbColor): string => `${r}, ${g}, ${b}`;

const formatDegrees = (degrees: number): string =>
  `${Math.abs(degrees).toFixed(COORDINATE_DECIMALS)}°`;

export const formatLatitude = (latitude: number): string =>
  `${formatDegrees(latitude)} ${latitude < 0 ? 'S' : 'N'}`;

export const formatLongitude = (longitude: number): string =>
  `${formatDegrees(longitude)} ${longitude < 0 ? 'W' : 'E'}`;

export const formatAltitude = (meters: number): string => {
  const distance = Math.round(Math.abs(meters));
  return meters < 0 && distance > 0
    ? `${distance} m below sea level`
    : `${distance} m`;
};

/** takenAt is a wall-clock time, `YYYY-MM-DDTHH:mm:ss`. */
export const formatTakenAt = (takenAt: string): string => {
  // The time never enters a Date, which would shift it out of a daylight saving gap.
  const [date, time] = takenAt.split('T');
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText);
  const clockTime = `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
  return `${format(parseISO(date), 'MMM d, yyyy')}, ${clockTime}`;
};

/** Returns null if exif has none of the four values. */
export const formatExposureSummary = (
  exif: Pick<ExifData, 'focalLength' | 'fNumber' | 'exposureTime' | 'iso'>,
): string | null => {
  const parts = [
    formatNullable(exif.focalLength, formatFocalLength),
    formatNullable(exif.fNumber, formatFNumber),
    formatNullable(exif.exposureTime, formatExposureTime),
    formatNullable(exif.iso, formatIso),
  ].filter(part => part !== null);
  return parts.length > 0 ? parts.join(' · ') : null;
};
