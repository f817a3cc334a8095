import {buildPrivacySummary} from './privacySummary';

it.each([
  [['position'], 'location'],
  [['placeNames', 'unreadableData'], 'location'],
  [['cellTower'], 'location'],
  [['unreadableData'], 'unreadable'],
  [['date', 'embeddedVideo'], 'unreadable'],
  [['owner'], 'details'],
  [[], 'none'],
])('rates %j as %s', (disclosures, expected) => {
  expect(buildPrivacySummary(disclosures, false).level).toBe(expected);
});

it('does not call a photo clean when the picker may have hidden its location', () => {
  expect(buildPrivacySummary([], true).level).toBe('hiddenLocation');
});

it.each([
  [['date'], 'It carries the date.'],
  [
    ['position', 'date', 'camera'],
    'It carries a GPS position, the date and the camera model.',
  ],
])('lists %j in one sentence', (disclosures, expected) => {
  expect(buildPrivacySummary(disclosures, false).message).toBe(expected);
});
