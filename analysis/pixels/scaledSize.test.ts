import {getScaledSize} from './scaledSize';

it.each([
  [2048, 1536, 1024, 768],
  [1365, 2048, 683, 1024],
  [1025, 100, 1024, 100],
  [1023, 100, 1023, 100],
  [5000, 1, 1024, 1],
])(
  'fits %i×%i within 1024 as %i×%i',
  (width, height, expectedWidth, expectedHeight) => {
    expect(getScaledSize({width, height}, 1024)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);
