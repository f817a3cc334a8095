import {createTags} from '../../test/fixtures/tags';
import {getPositionFields} from './position';

const createGpsValues = (latitude, latitudeRef, longitude, longitudeRef) => ({
  'GPS:GPSLatitude': latitude,
  'GPS:GPSLatitudeRef': latitudeRef,
  'GPS:GPSLongitude': longitude,
  'GPS:GPSLongitudeRef': longitudeRef,
});

const getFields = values => getPositionFields(createTags(values));

describe('getPositionFields', () => {
  it.each([
    [
      'south and west',
      createGpsValues([23, 30, 36], 'S', [46, 15, 0], 'W'),
      -23.51,
      -46.25,
    ],
    [
      'one zero coordinate',
      createGpsValues([51, 30, 0], 'N', [0, 0, 0], 'W'),
      51.5,
      0,
    ],
    ['the limits', createGpsValues([90, 0, 0], 'N', [180, 0, 0], 'E'), 90, 180],
    [
      'XMP minutes and seconds',
      {'XMP:GPSLatitude': '48,52.5N', 'XMP:GPSLongitude': '2,15,36W'},
      48.875,
      -2.26,
    ],
    [
      'XMP decimal degrees',
      {'XMP:GPSLatitude': '-33.5', 'XMP:GPSLongitude': '+151.25'},
      -33.5,
      151.25,
    ],
    [
      'XMP when EXIF has 0/0',
      {
        ...createGpsValues([1, 0, NaN], 'N', [2, 0, NaN], 'E'),
        'XMP:GPSLatitude': '3,0N',
        'XMP:GPSLongitude': '4,0E',
      },
      3,
      4,
    ],
  ])('reads %s', (_name, values, latitude, longitude) => {
    expect(getFields(values)).toEqual({
      latitude,
      longitude,
      altitude: null,
      positionStatus: 'present',
    });
  });

  it.each([
    [
      '(0, 0) at altitude 0',
      {
        ...createGpsValues([0, 0, 0], 'N', [0, 0, 0], 'E'),
        'GPS:GPSAltitude': [0],
      },
    ],
    ['0/0 values', createGpsValues([NaN, NaN, NaN], '', [NaN, NaN, NaN], '')],
    ['a missing hemisphere', createGpsValues([1, 0, 0], '', [2, 0, 0], 'E')],
    ['a latitude above 90', createGpsValues([90, 0, 1], 'N', [2, 0, 0], 'E')],
  ])('treats %s as blank', (_name, values) => {
    expect(getFields(values)).toEqual({
      latitude: null,
      longitude: null,
      altitude: null,
      positionStatus: 'blank',
    });
  });

  it('treats a GPS directory without coordinate tags as absent', () => {
    expect(getFields({'GPS:GPSVersionID': [2, 2, 0, 0]}).positionStatus).toBe(
      'absent',
    );
  });

  it.each([
    [-428.5, {'GPS:GPSAltitude': [428.5], 'GPS:GPSAltitudeRef': [1]}],
    [25, {'XMP:GPSAltitude': '250/10', 'XMP:GPSAltitudeRef': '0'}],
  ])('reads the altitude %d', (expected, values) => {
    expect(getFields(values).altitude).toBe(expected);
  });
});
