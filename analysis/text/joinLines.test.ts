import {joinLines} from './joinLines';

it.each([
  [
    'a wrapped sentence',
    'The first ferry leaves at seven\nand returns before noon.',
  ],
  ['a narrow column', 'The first\nferry leaves\nat seven.'],
  [
    'a row that starts with a name',
    'The first ferry leaves at seven for\nDover and Calais.',
  ],
  [
    'a sentence that ends a full row',
    'Tickets for the first ferry\nare sold beside the north gate.\nBicycles travel free.',
  ],
  [
    'a row that ends with a year',
    'The old pier was rebuilt in 1998\nafter a storm destroyed it.',
  ],
  ['capitals', 'VEHICLES PARKED HERE WILL BE\nTOWED AT THE OWNER’S EXPENSE.'],
  ['Cyrillic', 'Первый паром отходит в семь\nи возвращается до полудня.'],
])('joins %s', (_description, text) => {
  expect(joinLines(text)).toBe(text.replaceAll('\n', ' '));
});

it.each([
  ['inter-', 'national', 'international'],
  ['INTER-', 'NATIONAL', 'INTERNATIONAL'],
  ['меж-', 'дународный', 'международный'],
  ['Anglo-', 'French', 'Anglo-French'],
  ['well-', 'known', 'well-known'],
  ['state-of-the-', 'art', 'state-of-the-art'],
  ['up-', 'to-date', 'up-to-date'],
  ['long-', 'term', 'long-term'],
  ['24-', 'hour', '24-hour'],
  ['COVID-', '19', 'COVID-19'],
  ['old—', 'very old', 'old—very old'],
  ['old -', 'very old', 'old - very old'],
])('joins %j and %j as %j', (rowEnd, rowStart, expected) => {
  expect(
    joinLines(`We crossed the bay on the ${rowEnd}\n${rowStart} ferry.`),
  ).toBe(`We crossed the bay on the ${expected} ferry.`);
});

it('joins Japanese without a space', () => {
  expect(joinLines('最初のフェリーは七時に\n出発します。')).toBe(
    '最初のフェリーは七時に出発します。',
  );
});

it('keeps the break after the short last row of a paragraph', () => {
  expect(
    joinLines(
      'The first ferry leaves at seven\non weekdays.\nBicycles travel free.',
    ),
  ).toBe('The first ferry leaves at seven on weekdays.\nBicycles travel free.');
});

it('joins a wrapped list item but not the items', () => {
  expect(
    joinLines(
      '1. Bring your passport and two\nrecent photographs\n2. Pay the fee',
    ),
  ).toBe('1. Bring your passport and two recent photographs\n2. Pay the fee');
});

it.each([
  [
    'a bulleted list',
    '• Call the dentist about Monday\n• Pick up the parcel at the depot',
  ],
  [
    'a lettered list',
    'a) call the dentist about Monday\nb) pick up the parcel.',
  ],
  ['a list without markers', 'milk\nbrown bread\nfree range eggs'],
  [
    'a receipt',
    'Organic whole milk, one liter 2.99\nsourdough bread 4.20 A\nTOTAL $7.19',
  ],
  [
    'ingredients',
    '2 cups of plain flour, sifted\n1 tsp. salt\npinch of pepper',
  ],
  ['an address', 'Dr. Jane Miller\n4 Orchard Lane\nLeeds'],
  [
    'a business card',
    'Senior Account Manager, Northern Region\njane@example.com\nwww.example.com',
  ],
  ['a form', 'network name: Harbour Guest Lounge\npassword: ferry'],
  [
    'verse',
    'Shall I compare thee to a summer’s day?\nThou art more lovely and more temperate:\nRough winds do shake the darling buds of May,',
  ],
  ['source code', 'const total = computeTotal(items);\nreturn total;'],
  ['empty text', ''],
])('leaves %s unchanged', (_description, text) => {
  expect(joinLines(text)).toBe(text);
});
