import {ANALYSIS, REPORT} from '../test/fixtures/report';
import {buildJsonReport} from './jsonReport';

const parseReport = (reportFields, stripGps) =>
  JSON.parse(
    buildJsonReport(ANALYSIS, {...REPORT, ...reportFields}, {stripGps}),
  );

it('holds the version, the analysis without its file paths, and every result', () => {
  expect(parseReport({}, false)).toEqual({
    formatVersion: 1,
    analysis: {
      id: '3f9a1c52-0000-4000-8000-000000000000',
      createdAt: '2025-03-04T11:00:00.000Z',
      source: 'library',
      status: 'complete',
      stepStatus: ANALYSIS.stepStatus,
    },
    stripGps: false,
    ...REPORT,
  });
});

it('omits every location key with stripGps', () => {
  expect(Object.keys(parseReport({}, true).exif).sort().join(' ')).toBe(
    'allTags exposureTime fNumber focalLength iso lens make model takenAt',
  );
});

it('keeps only allow-listed tags with stripGps', () => {
  expect(parseReport({}, true).exif.allTags).toEqual({
    'EXIF:MeteringMode': 'Spot',
  });
});

it('writes null for a failed step', () => {
  expect(parseReport({exif: null}, true).exif).toBeNull();
});

it('keeps text in any script unchanged', () => {
  const textBlocks = [{text: '東京 "😀"\n\\ مرحبا'}];
  expect(parseReport({textBlocks}, true).textBlocks).toEqual(textBlocks);
});
