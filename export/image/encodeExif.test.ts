import {createJpeg} from '../../test/fixtures/containers';
import {createExifSegment} from '../../test/fixtures/metadata';
import {readMetadata} from '../../test/read-metadata';
import {encodeExif} from './encodeExif';

const EMPTY_FIELDS = {
  make: null,
  model: null,
  lens: null,
  fNumber: null,
  exposureTime: null,
  focalLength: null,
  iso: null,
  takenAt: null,
  latitude: null,
  longitude: null,
  altitude: null,
};

describe('encodeExif', () => {
  it.each([
    {},
    {make: 'LG', model: 'EOS R6', lens: 'Voigtländer 90mm ƒ/3.5'},
    {fNumber: 0.95, focalLength: 12.4375},
    {exposureTime: 1 / 30},
    {exposureTime: 0.000035},
    {exposureTime: 3600},
    {iso: 65535},
    {iso: 204800},
    {takenAt: '2024-07-16T14:03:05'},
    {latitude: -23.58741234, longitude: -46.6576, altitude: -428.5},
    {latitude: 51.99999999, longitude: 0, altitude: 0},
  ])('writes %j so that it reads back unchanged', async values => {
    const fields = {...EMPTY_FIELDS, ...values};
    const tiff = encodeExif({
      orientation: 1,
      colorSpace: 'sRGB',
      capture: fields,
      position: fields,
    });
    const {exif} = await readMetadata(
      createJpeg({segments: [createExifSegment(tiff)]}),
    );
    expect(exif).toMatchObject(fields);
  });
});
