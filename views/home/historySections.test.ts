import {buildHistorySections, formatSectionTitle} from './historySections';

const createAnalysis = localTime => ({
  createdAt: new Date(localTime).toISOString(),
});

beforeAll(() => jest.useFakeTimers({now: new Date('2027-01-08T12:00')}));
afterAll(() => jest.useRealTimers());

it('starts a new section at local midnight', () => {
  const analyses = [
    '2027-01-08T09:00',
    '2027-01-08T00:00',
    '2027-01-07T23:59',
  ].map(createAnalysis);

  const sections = buildHistorySections(analyses, []);

  expect(sections.map(section => section.data.length)).toEqual([2, 1]);
});

it.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-04T10:00', 'Monday, January 4'],
  ['2026-12-31T10:00', 'December 31, 2026'],
])('titles %s as %s', (localTime, expected) => {
  const [section] = buildHistorySections([createAnalysis(localTime)], []);

  expect(formatSectionTitle(section)).toBe(expected);
});
