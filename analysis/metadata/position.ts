import round from 'lodash/round';
import {findTag, getNumber, getStrings, type Tag} from './tags';
import type {ExifData} from './types';

export type Position = Pick<ExifData, 'latitude' | 'longitude' | 'altitude'>;

interface Axis {
  tagName: string;
  maxDegrees: number;
  signsByHemisphere: Record<string, number | undefined>;
}

const LATITUDE: Axis = {
  tagName: 'GPSLatitude',
  maxDegrees: 90,
  signsByHemisphere: {N: 1, S: -1},
};
const LONGITUDE: Axis = {
  tagName: 'GPSLongitude',
  maxDegrees: 180,
  signsByHemisphere: {E: 1, W: -1},
};

const POSITION_GROUPS = ['GPS', 'XMP'];
const BELOW_SEA_LEVEL = 1;
// About one millimeter each.
const DEGREE_DECIMAL_COUNT = 8;
const METER_DECIMAL_COUNT = 3;
// `48,53.32N`, `48,53,19N`, or the signed decimal degrees that drones write.
const XMP_COORDINATE_PATTERN = /^([+-]?[\d.,]+) ?([NSEW])?$/;

const sumDegrees = ([degrees, minutes = 0, seconds = 0]: number[]) =>
  degrees + minutes / 60 + seconds / 3600;

/** Returns NaN if the coordinate or its hemisphere is missing. */
const getSignedDegrees = (tags: Tag[], key: string, axis: Axis) => {
  const getSign = (hemisphere = '') =>
    axis.signsByHemisphere[hemisphere.charAt(0).toUpperCase()] ?? NaN;
  const value = findTag(tags, key)?.value ?? [];
  const [reference] = getStrings(tags, [`${key}Ref`]);
  if (Array.isArray(value)) {
    return sumDegrees(value.map(Math.abs)) * getSign(reference);
  }
  const match = XMP_COORDINATE_PATTERN.exec(value);
  if (!match) {
    return NaN;
  }
  const [, numbers, hemisphere = reference] = match;
  const degrees = sumDegrees(numbers.split(',').map(Number));
  return hemisphere ? Math.abs(degrees) * getSign(hemisphere) : degrees;
};

const getCoordinate = (tags: Tag[], group: string, axis: Axis) => {
  const degrees = getSignedDegrees(tags, `${group}:${axis.tagName}`, axis);
  // Adding 0 turns the -0 of "0° W" into 0.
  return Math.abs(degrees) <= axis.maxDegrees
    ? round(degrees, DEGREE_DECIMAL_COUNT) + 0
    : null;
};

const getCoordinates = (tags: Tag[], group: string) => {
  const latitude = getCoordinate(tags, group, LATITUDE);
  const longitude = getCoordinate(tags, group, LONGITUDE);
  if (latitude === null || longitude === null) {
    return null;
  }
  // A receiver without a fix writes (0, 0).
  return latitude === 0 && longitude === 0 ? null : {latitude, longitude};
};

const getAltitude = (tags: Tag[], group: string) => {
  const meters = getNumber(tags, `${group}:GPSAltitude`);
  const isBelowSeaLevel =
    getNumber(tags, `${group}:GPSAltitudeRef`) === BELOW_SEA_LEVEL;
  return round(
    isBelowSeaLevel && meters > 0 ? -meters : meters,
    METER_DECIMAL_COUNT,
  );
};

export const getPositionFields = (
  tags: Tag[],
): Position & Pick<ExifData, 'positionStatus'> => {
  const coordinates = POSITION_GROUPS.map(group =>
    getCoordinates(tags, group),
  ).find(Boolean);
  const altitudes = POSITION_GROUPS.map(group =>
    getAltitude(tags, group),
  ).filter(Number.isFinite);
  if (coordinates) {
    const altitude = altitudes[0] ?? null;
    return {...coordinates, altitude, positionStatus: 'present'};
  }
  const hasCoordinateTag = POSITION_GROUPS.some(group =>
    findTag(tags, `${group}:${LATITUDE.tagName}`),
  );
  return {
    latitude: null,
    longitude: null,
    // Without a fix, an altitude of 0 is a blank too.
    altitude: altitudes.find(meters => meters !== 0) ?? null,
    positionStatus: hasCoordinateTag ? 'blank' : 'absent',
  };
};
