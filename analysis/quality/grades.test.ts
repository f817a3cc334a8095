import {
  gradeContrast,
  gradeExposure,
  gradeNoise,
  gradeSharpness,
} from './grades';

it.each([
  [99.9, 'poor'],
  [100, 'fair'],
  [299.9, 'fair'],
  [300, 'good'],
])('grades sharpness %d as %s', (sharpness, expected) => {
  expect(gradeSharpness(sharpness)).toBe(expected);
});

it.each([
  [19.9, 'poor'],
  [20, 'fair'],
  [39.9, 'fair'],
  [40, 'good'],
])('grades contrast %d as %s', (contrast, expected) => {
  expect(gradeContrast(contrast)).toBe(expected);
});

it.each([
  [3.5, 'good'],
  [4, 'fair'],
  [7.5, 'fair'],
  [8, 'poor'],
])('grades noise %d as %s', (noise, expected) => {
  expect(gradeNoise(noise)).toBe(expected);
});

it.each([
  [49.9, 0, 0, 'poor'],
  [50, 0, 0, 'fair'],
  [89.9, 0, 0, 'fair'],
  [90, 0, 0, 'good'],
  [170, 0, 0, 'good'],
  [170.1, 0, 0, 'fair'],
  [210, 0, 0, 'fair'],
  [210.1, 0, 0, 'poor'],
  [128, 2, 2, 'good'],
  [128, 2.1, 0, 'fair'],
  [128, 0, 2.1, 'fair'],
  [128, 10, 10, 'fair'],
  [128, 10.1, 0, 'poor'],
  [128, 0, 10.1, 'poor'],
  [60, 11, 0, 'poor'],
  [40, 5, 0, 'poor'],
])(
  'grades mean luma %d, highlights %d and shadows %d as %s',
  (meanLuma, clippedHighlightsPct, clippedShadowsPct, expected) => {
    expect(
      gradeExposure({meanLuma, clippedHighlightsPct, clippedShadowsPct}),
    ).toBe(expected);
  },
);
