import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import mean from 'lodash/mean';
import {FILTERS} from './catalog';
import {IDENTITY_MATRIX} from './colorMatrix';
import {getFilterMatrix, getSelectionMatrix} from './filterMatrix';

// Skin, foliage, sky, a shadow and a highlight.
const PHOTO_COLORS = [
  [224, 172, 140],
  [70, 120, 50],
  [100, 160, 220],
  [40, 36, 34],
  [225, 225, 220],
];

const applyMatrix = (matrix, [r, g, b]) =>
  chunk(matrix, 5)
    .slice(0, 3)
    .map(row =>
      clamp(
        Math.round(row[0] * r + row[1] * g + row[2] * b + row[4] * 255),
        0,
        255,
      ),
    );

const computeMeanDifference = (...matrices) => {
  const [first, second] = matrices.map(matrix =>
    PHOTO_COLORS.flatMap(color => applyMatrix(matrix, color)),
  );
  return mean(first.map((value, index) => Math.abs(value - second[index])));
};

it('has 18 filters', () => {
  expect(FILTERS).toHaveLength(18);
});

it.each(FILTERS)(
  '$name differs from the original and every other filter',
  ({id}) => {
    const otherMatrices = FILTERS.filter(other => other.id !== id).map(other =>
      getFilterMatrix(other.id),
    );

    const differences = [IDENTITY_MATRIX, ...otherMatrices].map(matrix =>
      computeMeanDifference(getFilterMatrix(id), matrix),
    );

    expect(Math.min(...differences)).toBeGreaterThan(8);
  },
);

it.each(['mono', 'silver', 'noir'])('gives %s three equal color rows', id => {
  const [red, green, blue] = chunk(
    getSelectionMatrix({filterId: id, intensity: 100}),
    5,
  );

  expect([green, blue]).toEqual([red, red]);
});

it('leaves alpha unchanged', () => {
  expect(getFilterMatrix('invert').slice(15)).toEqual([0, 0, 0, 1, 0]);
});

it.each([
  ['mono', 0, [200, 100, 0]],
  ['mono', 50, [159, 109, 59]],
  ['darken', 100, [148, 74, 0]],
  ['invert', 100, [55, 155, 255]],
])('maps orange through %s at %i to %j', (filterId, intensity, expected) => {
  expect(
    applyMatrix(getSelectionMatrix({filterId, intensity}), [200, 100, 0]),
  ).toEqual(expected);
});

it('gives the identity without a selection', () => {
  expect(getSelectionMatrix(null)).toEqual(IDENTITY_MATRIX);
});
