import {createTags} from '../../test/fixtures/tags';
import {buildImageInfo} from './imageInfo';

const HEADER = {
  format: 'JPEG',
  width: 4000,
  height: 3000,
  bitDepth: 8,
  hasAlpha: false,
  colorModel: 'RGB',
};

const buildInfo = (header, values = {}) =>
  buildImageInfo({...HEADER, ...header}, createTags(values), 1000);

describe('buildImageInfo', () => {
  it.each([
    [0, 1, '4:3'],
    [4, 4, '4:3'],
    [5, 5, '3:4'],
    [8, 8, '3:4'],
    [9, 1, '4:3'],
  ])('reads Orientation %i as %i, at %s', (value, orientation, aspectRatio) => {
    expect(buildInfo({}, {'EXIF:Orientation': [value]})).toMatchObject({
      orientation,
      aspectRatio,
    });
  });

  it.each([
    [1, 1, '1:1'],
    [4080, 3072, '4:3'],
    [1080, 2400, '9:20'],
    [1507, 1000, '3:2'],
    [1508, 1000, '1.51:1'],
    [1000, 2750, '1:2.75'],
  ])('gives %i × %i the aspect ratio %s', (width, height, expected) => {
    expect(buildInfo({width, height}).aspectRatio).toBe(expected);
  });

  it.each([
    ['sRGB', {'ICC:ICC Description': 'sRGB IEC61966-2.1'}],
    [
      'Display P3',
      {'ICC:ICC Description': 'DCI-P3 D65 Gamut with sRGB Transfer'},
    ],
    [
      'Display P3',
      {'ICC:ICC Description': 'sRGB EOTF with DCI-P3 Color Gamut'},
    ],
    [
      'ProPhoto RGB',
      {'ICC:ICC Description': 'ProPhoto RGB', 'EXIF:ColorSpace': [1]},
    ],
    ['sRGB', {'EXIF:ColorSpace': [1]}],
    ['Adobe RGB', {'EXIF:ColorSpace': [2]}],
    [
      'Adobe RGB',
      {'EXIF:ColorSpace': [65535], 'EXIF:InteroperabilityIndex': 'R03'},
    ],
    ['Untagged RGB', {'EXIF:ColorSpace': [65535]}],
  ])('names the color space %s for %j', (expected, values) => {
    expect(buildInfo({}, values).colorSpace).toBe(expected);
  });

  it('names a grayscale image Grayscale despite an sRGB tag', () => {
    const info = buildInfo({colorModel: 'Grayscale'}, {'EXIF:ColorSpace': [1]});
    expect(info.colorSpace).toBe('Grayscale');
  });
});
