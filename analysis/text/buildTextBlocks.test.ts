import fc from 'fast-check';
import times from 'lodash/times';
import {
  createLine,
  createLines,
  PAGE_SIZE,
  rotateLines,
  transformLines,
} from '../../test/fixtures/textLines';
import {buildTextBlocks} from './buildTextBlocks';

const FERRY =
  'The first ferry leaves at seven\nand returns before noon. Seats\nare sold beside the north gate.';
const BICYCLES = 'Bicycles travel free of charge\non every weekday crossing.';
const MARKET =
  'The fish market opens on Friday\nand closes at three, as it has\nsince the summer of 1998.';
const DOGS = 'Dogs must stay on a short lead\nalong the whole of the pier.';
const HEADING = 'Harbour notes for the summer season';
const ANGLES = [0, 4, -6, 45, 90, 180, 267];

const getTexts = lines =>
  buildTextBlocks(lines, PAGE_SIZE).map(({text}) => text);

describe('a block', () => {
  it('omits blank lines', () => {
    expect(getTexts([createLine('  ', 0, 0)])).toEqual([]);
  });

  it('has the box of its lines, clamped to the image', () => {
    const lines = [createLine('Exit', -150, 1500, {height: 200})];
    expect(buildTextBlocks(lines, PAGE_SIZE)[0].box).toEqual({
      x: 0,
      y: 0.9375,
      w: 0.25,
      h: 0.0625,
    });
  });

  it('weights confidence by line length', () => {
    const lines = [
      createLine('Closed', 0, 0, {confidence: 1}),
      createLine('up', 0, 26, {confidence: 0.5}),
    ];
    expect(buildTextBlocks(lines, PAGE_SIZE)[0].confidence).toBe(0.875);
  });

  it('is numbered from 0 in reading order', () => {
    const lines = [createLine('Last', 0, 500), createLine('First', 0, 0)];
    expect(buildTextBlocks(lines, PAGE_SIZE)).toMatchObject([
      {text: 'First', order: 0},
      {text: 'Last', order: 1},
    ]);
  });

  it('ends at wider spacing', () => {
    const lines = [...createLines(FERRY, 0, 0), ...createLines(DOGS, 0, 92)];
    expect(getTexts(lines)).toEqual([FERRY, DOGS]);
  });

  it('ends at a first-line indent', () => {
    const [firstRow, secondRow] = DOGS.split('\n');
    const lines = [
      ...createLines(FERRY, 0, 0),
      createLine(firstRow, 30, 78),
      createLine(secondRow, 0, 104),
    ];
    expect(getTexts(lines)).toEqual([FERRY, DOGS]);
  });

  it('ends at a change of type size', () => {
    const lines = [
      createLine('Ferries', 0, 0, {height: 28}),
      ...createLines(FERRY, 0, 32),
    ];
    expect(getTexts(lines)).toEqual(['Ferries', FERRY]);
  });

  it('spans double-spaced rows', () => {
    expect(getTexts(createLines(FERRY, 0, 0, 48))).toEqual([FERRY]);
  });
});

describe('reading order', () => {
  it.each(ANGLES)('follows columns under a heading at %i°', degrees => {
    const lines = [
      ...createLines(DOGS, 500, 300),
      ...createLines(BICYCLES, 100, 300),
      ...createLines(MARKET, 500, 180),
      ...createLines(FERRY, 100, 180),
      createLine(HEADING, 100, 130, {height: 36}),
    ];
    expect(getTexts(rotateLines(lines, degrees))).toEqual([
      HEADING,
      FERRY,
      BICYCLES,
      MARKET,
      DOGS,
    ]);
  });

  it('separates prose columns with a narrow gutter', () => {
    const lines = [...createLines(FERRY, 0, 0), ...createLines(MARKET, 318, 0)];
    expect(getTexts(lines)).toEqual([FERRY, MARKET]);
  });

  it('leaves a number that ends a paragraph in its column', () => {
    const fare = 'A ticket for the whole day\nwill now cost each adult\n12.50';
    const lines = [...createLines(FERRY, 0, 0), ...createLines(fare, 400, 0)];
    expect(getTexts(lines)).toEqual([FERRY, fare]);
  });

  it('finishes both columns before the next heading', () => {
    const lines = [
      ...createLines(FERRY, 0, 0),
      ...createLines(MARKET, 400, 0),
      createLine('Rules', 0, 140),
      ...createLines(BICYCLES, 0, 200),
      ...createLines(DOGS, 400, 200),
    ];
    expect(getTexts(lines)).toEqual([FERRY, MARKET, 'Rules', BICYCLES, DOGS]);
  });

  it('does not take a centered title and page number for a column', () => {
    const lines = [
      createLine('Notes', 330, 0),
      ...createLines(BICYCLES, 0, 60),
      ...createLines(DOGS, 400, 60),
      createLine('14', 345, 200),
    ];
    expect(getTexts(lines)).toEqual(['Notes', BICYCLES, DOGS, '14']);
  });

  it('starts with a left column that begins under a picture', () => {
    const lines = [
      ...createLines(MARKET, 400, 0),
      ...createLines(FERRY, 0, 120),
      ...createLines(DOGS, 400, 120),
    ];
    expect(getTexts(lines)).toEqual([FERRY, MARKET, DOGS]);
  });

  it('reads the alternating messages of a chat from the top', () => {
    const lines = [
      createLine('Coming?', 0, 0),
      createLine('Yes', 800, 70),
      createLine('Good', 0, 140),
    ];
    expect(getTexts(lines)).toEqual(['Coming?', 'Yes', 'Good']);
  });

  it('reads a sideways credit after the main text', () => {
    const credit = rotateLines([createLine('Photo: Archive', 0, 800)], 90);
    expect(getTexts([...credit, ...createLines(FERRY, 400, 330)])).toEqual([
      FERRY,
      'Photo: Archive',
    ]);
  });
});

describe('a row', () => {
  it.each(ANGLES)('holds an item and its price at %i°', degrees => {
    const lines = [
      ...createLines('2\n1\n6', 100, 200),
      ...createLines('Whole milk\nSourdough bread\nFree range eggs', 160, 200),
      ...createLines('2.58\n$4.20\n3,95 A', 700, 200),
    ];
    expect(getTexts(rotateLines(lines, degrees))).toEqual([
      '2 Whole milk 2.58\n1 Sourdough bread $4.20\n6 Free range eggs 3,95 A',
    ]);
  });

  it('holds an item and its price under perspective', () => {
    const lines = times(40, index => [
      createLine(`Grocery item ${index}`, 200, 280 + index * 26),
      createLine(`${index}.99`, 750, 280 + index * 26),
    ]).flat();
    const tiltedLines = transformLines(lines, (x, y) => [
      x,
      y * (1 + x / 12000),
    ]);
    expect(getTexts(tiltedLines)).toEqual([
      times(40, index => `Grocery item ${index} ${index}.99`).join('\n'),
    ]);
  });

  it('ends after the price in a menu with two columns', () => {
    const lines = [
      ...createLines('Soup\nSalad', 0, 0),
      ...createLines('6\n9', 300, 0),
      ...createLines('Risotto\nPie', 360, 0),
      ...createLines('14\n7', 660, 0),
    ];
    expect(getTexts(lines)).toEqual(['Soup 6\nSalad 9', 'Risotto 14\nPie 7']);
  });

  it.each([
    ['a list marker and its item', '•\n•', 'Milk\nEggs', '• Milk\n• Eggs'],
    [
      'a field name and its value',
      'Name:\nCity:',
      'Jane\nLeeds',
      'Name: Jane\nCity: Leeds',
    ],
  ])('holds %s', (_description, leftText, rightText, expected) => {
    const lines = [
      ...createLines(leftText, 0, 0),
      ...createLines(rightText, 120, 0),
    ];
    expect(getTexts(lines)).toEqual([expected]);
  });
});

it('outputs each line exactly once for any layout', () => {
  const position = fc.integer({min: -2, max: 20}).map(step => step * 10);
  const geometry = fc.tuple(
    position,
    position,
    fc.nat(60),
    fc.constantFrom(0, 0, 0, 3, 90, 180),
  );
  const property = fc.property(
    fc.array(geometry, {maxLength: 60, size: 'max'}),
    geometries => {
      const lines = geometries.flatMap(([x, y, height, degrees], index) =>
        rotateLines(
          [createLine(index % 2 ? `${index}` : `word${index}`, x, y, {height})],
          degrees,
        ),
      );
      const words = getTexts(lines).flatMap(text => text.split(/\s/));
      expect(words.sort()).toEqual(lines.map(({text}) => text).sort());
    },
  );
  fc.assert(property, {seed: 1, numRuns: 500});
});
