import {REPORT} from '../../test/fixtures/report';
import {
  describeCapture,
  describeImageInfo,
  describePosition,
} from './properties';

it('describes an image with its dimensions after orientation', () => {
  expect(describeImageInfo(REPORT.imageInfo)).toEqual({
    highlights: [
      {label: 'Resolution', value: '12.2 MP'},
      {label: 'File size', value: '3.4 MB'},
      {label: 'Format', value: 'JPEG'},
    ],
    details: [
      {label: 'Dimensions', value: '3024 × 4032'},
      {label: 'Aspect ratio', value: '3:4'},
      {label: 'Color space', value: 'sRGB'},
      {label: 'Bit depth', value: '8-bit'},
      {label: 'Transparency', value: 'No'},
      {label: 'Orientation', value: 'Rotated 90° right'},
    ],
  });
});

it('describes a capture with null for a missing value', () => {
  expect(describeCapture(REPORT.exif)).toEqual({
    camera: [
      {label: 'Make', value: 'Google'},
      {label: 'Model', value: 'Pixel 8a'},
    ],
    exposure: [
      {label: 'Aperture', value: 'ƒ/1.9'},
      {label: 'Shutter', value: '1/40 s'},
      {label: 'ISO', value: '79'},
    ],
    lens: [
      {label: 'Lens', value: null},
      {label: 'Focal length', value: '5.4 mm'},
    ],
    date: [{label: 'Taken', value: 'Jul 16, 2024, 2:03 PM'}],
  });
});

it('describes a position with one zero coordinate', () => {
  const exif = {latitude: 51.4779, longitude: 0, altitude: 0};
  expect(describePosition(exif)).toEqual([
    {label: 'Coordinates', value: '51.47790° N, 0.00000° E'},
    {label: 'Altitude', value: '0 m'},
  ]);
});

it('describes no position for an altitude alone', () => {
  const exif = {latitude: null, longitude: null, altitude: 35};
  expect(describePosition(exif)).toEqual([]);
});
