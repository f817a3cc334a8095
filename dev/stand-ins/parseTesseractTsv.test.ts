import {parseTesseractTsv} from './parseTesseractTsv';

const PAGE_ROW = [1, 1, 0, 0, 0, 0, 0, 0, 1000, 500, -1, ''];

/** Parses one line of 100×20 px words on a 1000×500 px page. */
const parseLine = (...words) => {
  const wordRows = words.map(({text, left = 100, confidence = 90}, index) =>
    [5, 1, 1, 1, 1, index + 1, left, 50, 100, 20, confidence, text].join('\t'),
  );
  return parseTesseractTsv([PAGE_ROW.join('\t'), ...wordRows, ''].join('\n'));
};

it('gives corners as fractions of the page', () => {
  const [line] = parseLine({text: 'Ferry'});

  expect(line.corners).toEqual([
    {x: 0.1, y: 0.1},
    {x: 0.2, y: 0.1},
    {x: 0.2, y: 0.14},
    {x: 0.1, y: 0.14},
  ]);
});

it.each([
  [40, ['Ferry Market']],
  [41, ['Ferry', 'Market']],
])('reads words that are %i px apart as %j', (gap, expectedTexts) => {
  const lines = parseLine({text: 'Ferry'}, {text: 'Market', left: 200 + gap});

  expect(lines.map(line => line.text)).toEqual(expectedTexts);
});

it.each([
  ['Ferry', 60, 1],
  ['Ferry', 59, 0],
  ['~|', 90, 0],
])('reads %j at confidence %i as %i lines', (text, confidence, lineCount) => {
  expect(parseLine({text, confidence})).toHaveLength(lineCount);
});
