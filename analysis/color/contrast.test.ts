import {getReadableTextColor} from './contrast';

it.each([
  [0, 0, 0, '#FFFFFF'],
  [117, 117, 117, '#FFFFFF'],
  [118, 118, 118, '#000000'],
  [255, 0, 0, '#000000'],
  [0, 0, 255, '#FFFFFF'],
])('gives text on RGB %i, %i, %i the color %s', (r, g, b, expected) => {
  expect(getReadableTextColor({r, g, b})).toBe(expected);
});
