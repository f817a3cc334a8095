import times from 'lodash/times';
import {encodeJpeg} from '../../test/fixtures/images';
import {createRedBlueHalves} from '../../test/fixtures/pixels';
import {ANALYSIS, REPORT} from '../../test/fixtures/report';
import {readPdfFont, readPdfPages} from '../../test/read-pdf';
import {createServicesFake} from '../../test/services-fake';
import {buildPdfReport} from './buildPdfReport';
import {parseFont} from './fontkitAdapter';

const {fontLoader} = createServicesFake();
const WORDS = times(5000, index => `word${index}`);
const REPLACEMENT_NOTE =
  '□ stands for a character that this document can’t show. The JSON report has the full text.';

const buildPdf = (
  reportFields,
  {photoSize = [64, 48], ...analysisFields} = {},
) =>
  buildPdfReport(fontLoader, {
    analysis: {...ANALYSIS, ...analysisFields},
    report: {...REPORT, ...reportFields},
    photoJpeg: encodeJpeg(createRedBlueHalves(...photoSize)),
  });

const buildPages = async (...parameters) =>
  readPdfPages(await buildPdf(...parameters));

const getTexts = lines => lines.map(({text}) => text);

const buildTexts = async (...parameters) =>
  getTexts((await buildPages(...parameters)).flat());

it('shows the results of every step', async () => {
  expect(await buildTexts()).toEqual(
    expect.arrayContaining([
      '5.4 mm · ƒ/1.9 · 1/40 s · ISO 79',
      '3024 × 4032',
      '146',
      'Fair',
      '#6E8682',
      'Midtones',
      'Boat',
      'JOURNEY II',
      'Pixel 8a',
      'MeteringMode',
    ]),
  );
});

it.each([
  ['imageInfo', 'Image info'],
  ['detections', 'Objects and scenes'],
  ['textBlocks', 'Recognized text'],
  ['swatches', 'Palette'],
  ['histogram', 'Histogram'],
  ['quality', 'Quality'],
  ['exif', 'Metadata'],
])('says that missing %s could not be analyzed', async (field, heading) => {
  const texts = await buildTexts({[field]: null});
  expect(texts[texts.indexOf(heading) + 1]).toBe('Couldn’t analyze this part');
});

it.each([
  ['detections', 'No objects found'],
  ['textBlocks', 'No text found'],
])('shows empty %s as "%s"', async (field, expected) => {
  expect(await buildTexts({[field]: []})).toContain(expected);
});

it.each([
  [false, 'No location data'],
  [true, 'Android may have hidden this photo’s location'],
])(
  'shows blank GPS tags with mayHideLocation %p as "%s"',
  async (mayHideLocation, expected) => {
    const exif = {...REPORT.exif, latitude: null, positionStatus: 'blank'};
    const texts = await buildTexts({exif}, {mayHideLocation});
    expect(texts.join(' ')).toContain(expected);
  },
);

it.each([
  [1, 1],
  [500, 750],
  [1100, 40],
])(
  'fits a %i×%i photo and all grades on the first page',
  async (width, height) => {
    const [firstPage] = await buildPages({}, {photoSize: [width, height]});
    expect(getTexts(firstPage)).toContain('Noise');
  },
);

describe('with 5,000 words', () => {
  let pages;

  beforeAll(async () => {
    pages = await buildPages({textBlocks: [{text: WORDS.join(' ')}]});
  });

  it('keeps every word in order', () => {
    expect(
      getTexts(pages.flat())
        .join(' ')
        .match(/word\d+/g),
    ).toEqual(WORDS);
  });

  it('has only the title and the page number in each footer', () => {
    const footers = pages.map(lines => getTexts(lines.filter(({y}) => y < 60)));
    expect(footers).toEqual(
      pages.map((_lines, index) => [
        'Stillscope · Photo report',
        `Page ${index + 1} of ${pages.length}`,
      ]),
    );
  });
});

it.each(['Съешь же ещё этих булок', 'Ελλάδα, Việt Nam ≥ 5', ') Tj \\ <41> ET'])(
  'keeps %j extractable',
  async text => {
    expect(await buildTexts({textBlocks: [{text}]})).toContain(text);
  },
);

it('replaces each character that the font lacks', async () => {
  const texts = await buildTexts({textBlocks: [{text: '東京 station 😀'}]});
  expect(texts).toContain('□□ station □');
});

it.each([
  ['東京', true],
  ['Tokyo', false],
])(
  'for %s, has the note about replaced characters: %p',
  async (text, expected) => {
    const texts = await buildTexts({textBlocks: [{text}]});
    expect(texts.includes(REPLACEMENT_NOTE)).toBe(expected);
  },
);

it('truncates a tag value visibly at 160 characters', async () => {
  const exif = {...REPORT.exif, allTags: {'XMP:History': 'x'.repeat(5000)}};
  expect((await buildTexts({exif})).join('')).toMatch(/Historyx{159}…/);
});

it.each(['regular', 'semibold'])(
  'embeds the outline of every %s glyph',
  async weight => {
    const original = parseFont(await fontLoader.loadPdfFont(weight));
    const text = String.fromCodePoint(...original.characterSet);
    const bytes = await buildPdf({textBlocks: [{text}]});
    const {fontBytes, characterMap} = await readPdfFont(bytes, weight);
    const subset = parseFont(fontBytes);
    const damagedGlyphs = [...characterMap].filter(
      ([code, character]) =>
        subset.getGlyph(parseInt(code, 16)).path.toSVG() !==
        original.glyphForCodePoint(character.codePointAt(0)).path.toSVG(),
    );
    expect(characterMap.size).toBeGreaterThan(40);
    expect(damagedGlyphs).toEqual([]);
  },
);
