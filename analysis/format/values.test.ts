import {
  formatAltitude,
  formatByteCount,
  formatExposureSummary,
  formatExposureTime,
  formatFNumber,
  formatFocalLength,
  formatLatitude,
  formatLongitude,
  formatMegapixels,
  formatPercent,
  formatRgb,
  formatTakenAt,
} from './values';

it.each([
  [0.000035, '1/28571 s'],
  [0.004, '1/250 s'],
  [0.029994, '1/33 s'],
  [0.25, '1/4 s'],
  [0.3, '0.3 s'],
  [0.3333, '1/3 s'],
  [0.4, '0.4 s'],
  [0.5, '1/2 s'],
  [0.999, '1 s'],
  [1.3, '1.3 s'],
  [60, '60 s'],
  [61, '1 min 1 s'],
  [119.7, '2 min'],
])('formats an exposure of %p s as %s', (seconds, expected) => {
  expect(formatExposureTime(seconds)).toBe(expected);
});

it.each([
  [0.95, 'ƒ/0.95'],
  [3.605, 'ƒ/3.6'],
  [11, 'ƒ/11'],
])('formats f-number %p as %s', (fNumber, expected) => {
  expect(formatFNumber(fNumber)).toBe(expected);
});

it.each([
  [3.99, '4 mm'],
  [5.43, '5.4 mm'],
  [12.4375, '12 mm'],
])('formats focal length %p as %s', (millimeters, expected) => {
  expect(formatFocalLength(millimeters)).toBe(expected);
});

it.each([
  [0.000001, '<0.1 MP'],
  [0.1, '0.1 MP'],
  [12.192768, '12.2 MP'],
])('formats %p megapixels as %s', (megapixels, expected) => {
  expect(formatMegapixels(megapixels)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [999_499, '999 KB'],
  [999_500, '1 MB'],
  [3_420_000, '3.4 MB'],
  [999_950_000, '1 GB'],
])('formats %p bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  [0, '0%'],
  [0.004, '<1%'],
  [0.005, '1%'],
  [1, '100%'],
])('formats the fraction %p as %s', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});

it('separates RGB channels with commas', () => {
  expect(formatRgb({r: 110, g: 134, b: 130})).toBe('110, 134, 130');
});

it.each([
  [48.858372, '48.85837° N'],
  [0, '0.00000° N'],
  [-33.9, '33.90000° S'],
])('formats latitude %p as %s', (latitude, expected) => {
  expect(formatLatitude(latitude)).toBe(expected);
});

it.each([
  [2.294481, '2.29448° E'],
  [-70.5, '70.50000° W'],
])('formats longitude %p as %s', (longitude, expected) => {
  expect(formatLongitude(longitude)).toBe(expected);
});

it.each([
  [940.3186, '940 m'],
  [-0.2, '0 m'],
  [-428.4, '428 m below sea level'],
])('formats altitude %p as %s', (meters, expected) => {
  expect(formatAltitude(meters)).toBe(expected);
});

it.each([
  ['2024-07-16T14:03:05', 'Jul 16, 2024, 2:03 PM'],
  ['2024-01-01T00:00:00', 'Jan 1, 2024, 12:00 AM'],
  ['2024-12-31T12:59:59', 'Dec 31, 2024, 12:59 PM'],
  // Clocks skipped these times in the United States and in Central Europe.
  ['2024-03-10T02:30:00', 'Mar 10, 2024, 2:30 AM'],
  ['2024-03-31T02:30:00', 'Mar 31, 2024, 2:30 AM'],
])('formats the wall-clock time %s as %s', (takenAt, expected) => {
  expect(formatTakenAt(takenAt)).toBe(expected);
});

it.each([
  [[6, 4.5, 0.0025, 80], '6 mm · ƒ/4.5 · 1/400 s · ISO 80'],
  [[null, 4.5, null, 80], 'ƒ/4.5 · ISO 80'],
  [[null, null, null, null], null],
])(
  'summarizes the exposure %j as %p',
  ([focalLength, fNumber, exposureTime, iso], expected) => {
    const exif = {focalLength, fNumber, exposureTime, iso};
    expect(formatExposureSummary(exif)).toBe(expected);
  },
);
