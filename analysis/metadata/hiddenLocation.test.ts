import {mayHaveHiddenLocation} from './hiddenLocation';

it.each([
  [true, 'blank', true],
  [true, 'absent', false],
  [true, 'present', false],
  [false, 'blank', false],
])(
  'with mayHideLocation %s and positionStatus %s returns %s',
  (mayHideLocation, positionStatus, expected) => {
    expect(mayHaveHiddenLocation({mayHideLocation}, {positionStatus})).toBe(
      expected,
    );
  },
);
