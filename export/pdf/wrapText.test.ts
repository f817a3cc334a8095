import {wrapText} from './wrapText';

const countCharacters = text => [...text].length;

it.each([
  ['keeps a line of exactly the maximum width', 'ab cd', ['ab cd']],
  ['breaks between words', 'ab cde f', ['ab', 'cde f']],
  ['breaks a word that is wider than a line', 'abcdefg hi', ['abcde', 'fg hi']],
  ['keeps surrogate pairs whole', '😀😀😀😀😀😀', ['😀😀😀😀😀', '😀']],
  ['collapses whitespace', ' a\t\nb ', ['a b']],
  ['composes accents', 'cafe\u0301', ['caf\u00e9']],
  ['drops invisible characters', 'a\u00adb\u200bc', ['abc']],
  ['returns one line for empty text', '', ['']],
])('%s', (_behavior, text, expected) => {
  expect([...wrapText(text, 5, countCharacters)]).toEqual(expected);
});
