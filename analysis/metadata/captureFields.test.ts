import {createTags} from '../../test/fixtures/tags';
import {getCaptureFields} from './captureFields';

describe('getCaptureFields', () => {
  it.each([
    ['make', 'Canon', {'XMP:Make': 'Nikon', 'EXIF:Make': 'Canon'}],
    ['make', 'Nikon', {'XMP:Make': 'Nikon', 'EXIF:Make': ''}],
    ['lens', '18-55 mm', {'XMP:Lens': '18-55 mm'}],
    ['lens', null, {'EXIF:LensModel': '----'}],
    ['fNumber', 2.8, {'XMP:FNumber': '28/10'}],
    ['fNumber', 4, {'EXIF:FNumber': [0], 'EXIF:ApertureValue': [4]}],
    ['fNumber', null, {'EXIF:FNumber': [NaN], 'EXIF:ApertureValue': [0]}],
    ['exposureTime', 0.015625, {'EXIF:ShutterSpeedValue': [6]}],
    ['exposureTime', 4, {'XMP:ShutterSpeedValue': '-2/1'}],
    ['exposureTime', null, {'EXIF:ShutterSpeedValue': [-2147483648]}],
    ['focalLength', null, {'EXIF:FocalLength': [0]}],
    [
      'iso',
      204800,
      {
        'EXIF:ISOSpeedRatings': [65535],
        'EXIF:RecommendedExposureIndex': [204800],
      },
    ],
    ['iso', 65535, {'EXIF:ISOSpeedRatings': [65535]}],
    [
      'takenAt',
      '2024-03-31T02:30:00',
      {'EXIF:DateTimeOriginal': '2024:03:31 02:30:00'},
    ],
    [
      'takenAt',
      '2024-07-16T23:30:00',
      {'XMP:DateCreated': '2024-07-16T23:30-09:00'},
    ],
    [
      'takenAt',
      '2020-02-29T23:59:59',
      {
        'EXIF:DateTimeOriginal': '0000:00:00 00:00:00',
        'EXIF:DateTimeDigitized': '2020:02:29 23:59:59',
      },
    ],
    ['takenAt', null, {'EXIF:DateTimeOriginal': '2023:02:29 12:00:00'}],
    ['takenAt', null, {'EXIF:DateTime': '2024:07:16 14:03:05'}],
  ])('gives %s %j for %j', (field, expected, values) => {
    expect(getCaptureFields(createTags(values))[field]).toBe(expected);
  });
});
