import times from 'lodash/times';
import {buildDetections} from './buildDetections';

const LEFT_BOX = {x: 0, y: 0, w: 0.5, h: 1};
const RIGHT_BOX = {x: 0.5, y: 0, w: 0.5, h: 1};

const createClassifications = confidences =>
  Object.entries(confidences).map(([identifier, confidence]) => ({
    identifier,
    confidence,
  }));

/** Each region is a [box, confidences] pair. */
const detectLabels = (sceneConfidences, ...regions) =>
  buildDetections({
    scene: createClassifications(sceneConfidences),
    regions: regions.map(([box, confidences]) => ({
      box,
      classifications: createClassifications(confidences),
    })),
  });

const getLabels = detections => detections.map(({label}) => label);

it.each([
  ['water_body', 'Water body'],
  ['Fast Food', 'Fast food'],
  ['suv', 'SUV'],
])('shows %s as %s', (identifier, expected) => {
  expect(getLabels(detectLabels({[identifier]: 0.5}))).toEqual([expected]);
});

it('drops a confidence below 0.1', () => {
  expect(getLabels(detectLabels({sky: 0.1, sea: 0.099}))).toEqual(['Sky']);
});

it('sorts objects and scenes together by confidence', () => {
  const detections = detectLabels({sky: 0.3, sea: 0.9}, [LEFT_BOX, {dog: 0.5}]);
  expect(getLabels(detections)).toEqual(['Sea', 'Dog', 'Sky']);
});

it('keeps the 20 most confident labels', () => {
  const scene = Object.fromEntries(
    times(21, index => [`label_${index}`, 0.5 + index / 100]),
  );
  expect(getLabels(detectLabels(scene))).toEqual(
    times(20, index => `Label ${20 - index}`),
  );
});

it('names a region by its most confident label', () => {
  expect(detectLabels({}, [LEFT_BOX, {grass: 0.4, dog: 0.8}])).toEqual([
    {label: 'Dog', kind: 'object', confidence: 0.8, box: LEFT_BOX},
  ]);
});

it('prefers a specific label to a category of equal confidence', () => {
  const region = [LEFT_BOX, {animal: 0.8, canine: 0.8, dog: 0.8, mammal: 0.8}];
  expect(getLabels(detectLabels({}, region))).toEqual(['Dog']);
});

it('merges a scene label into the object of the same name', () => {
  expect(detectLabels({dog: 0.9}, [LEFT_BOX, {Dog: 0.7}])).toEqual([
    {label: 'Dog', kind: 'object', confidence: 0.9, box: LEFT_BOX},
  ]);
});

it.each([
  ['merges overlapping', {x: 0.1, y: 0, w: 0.5, h: 1}, [LEFT_BOX]],
  ['keeps separate', RIGHT_BOX, [LEFT_BOX, RIGHT_BOX]],
])('%s boxes with one label', (_behavior, otherBox, expected) => {
  const regions = [
    [otherBox, {dog: 0.6}],
    [LEFT_BOX, {dog: 0.7}],
  ];
  expect(detectLabels({}, ...regions).map(({box}) => box)).toEqual(expected);
});

it.each([
  [60, 0.2, 1],
  [59, 0.205, 2],
])(
  'counts boxes with one label and %i%% overlap, at x = %d, as %i objects',
  (_overlapPct, x, expectedCount) => {
    const regions = [
      [LEFT_BOX, {dog: 0.7}],
      [{...LEFT_BOX, x}, {dog: 0.6}],
    ];
    expect(detectLabels({}, ...regions)).toHaveLength(expectedCount);
  },
);

it('clamps a box to the image', () => {
  const region = [{x: -0.25, y: 0.5, w: 0.75, h: 0.75}, {dog: 0.7}];
  expect(detectLabels({}, region)[0].box).toEqual({
    x: 0,
    y: 0.5,
    w: 0.5,
    h: 0.5,
  });
});

it('drops a region outside the image', () => {
  expect(detectLabels({}, [{x: 1.1, y: 0, w: 0.2, h: 1}, {dog: 0.7}])).toEqual(
    [],
  );
});
