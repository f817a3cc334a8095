import {REPORT} from '../../test/fixtures/report';
import {describeQuality} from './describeQuality';

const describeMetric = (name, values, grade = 'fair') =>
  describeQuality({
    ...REPORT.quality,
    ...values,
    grades: {...REPORT.quality.grades, [name]: grade},
  }).find(metric => metric.name === name);

it('lists the four metrics', () => {
  const titles = describeQuality(REPORT.quality).map(({title}) => title);

  expect(titles).toEqual(['Sharpness', 'Exposure', 'Contrast', 'Noise']);
});

it.each([
  ['sharpness', {sharpness: 145.5}, '146'],
  ['sharpness', {sharpness: 299.6}, '299'],
  ['exposure', {meanLuma: 89.7}, '89'],
  ['exposure', {meanLuma: 170.2}, '171'],
  ['contrast', {contrast: 39.9}, '39'],
  ['noise', {noise: 7.5}, '7'],
])('rounds %s within its grade: %j to %s', (name, values, expected) => {
  expect(describeMetric(name, values).valueText).toBe(expected);
});

it('rounds the sharpest area within its grade', () => {
  expect(describeMetric('sharpness', {sharpestArea: 299.6}).detail).toBe(
    'sharpest area 299',
  );
});

it.each([
  ['good', 900, 'Edges and fine detail are crisp.'],
  ['fair', 300, 'Part of the photo is sharp and the rest is soft.'],
  ['fair', 299, 'The photo is slightly soft overall.'],
  ['poor', 300, 'Part of the photo is sharp and the rest is soft.'],
  ['poor', 100, 'Part of the photo is fairly sharp and the rest is soft.'],
  ['poor', 99, 'Soft overall: blurred, or with little fine detail.'],
])(
  'explains %s sharpness with a sharpest area of %i',
  (grade, sharpestArea, expected) => {
    expect(describeMetric('sharpness', {sharpestArea}, grade).explanation).toBe(
      expected,
    );
  },
);

it.each([
  ['good', 128, 'Balanced.'],
  ['fair', 70, 'A little dark.'],
  ['poor', 30, 'Very dark.'],
  ['fair', 190, 'A little bright.'],
  ['poor', 230, 'Very bright.'],
  ['fair', 128, 'Some detail is lost.'],
  ['poor', 70, 'Much detail is lost.'],
])(
  'names the cause of %s exposure at mean luma %i',
  (grade, meanLuma, expected) => {
    expect(describeMetric('exposure', {meanLuma}, grade).explanation).toContain(
      expected,
    );
  },
);

it.each([
  [0.46, 0, 'Clipped: 0.5% highlights, 0% shadows.'],
  [2, 2.01, 'Clipped: 2% highlights, 2.1% shadows.'],
  [10.01, 0.01, 'Clipped: 10.1% highlights, <0.1% shadows.'],
])(
  'writes the clipped shares %d and %d',
  (clippedHighlightsPct, clippedShadowsPct, expected) => {
    const {explanation} = describeMetric('exposure', {
      clippedHighlightsPct,
      clippedShadowsPct,
    });

    expect(explanation).toContain(expected);
  },
);
