import {countWords} from './countWords';

it.each([
  ['', 0],
  [' Open  daily\nfrom 9 ', 4],
  ["A well-known name isn't enough", 5],
  ['• Milk – eggs', 2],
  ['Привет, мир', 2],
  ['東京 station', 3],
])('counts the words of %j as %i', (text, expected) => {
  expect(countWords(text)).toBe(expected);
});
