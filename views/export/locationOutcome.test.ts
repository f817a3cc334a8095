import {getLocationOutcome} from './locationOutcome';

const POSITIONED_EXIF = {positionStatus: 'present', disclosures: ['position']};

it('reports a position as stripped while stripGps is on', () => {
  expect(getLocationOutcome(POSITIONED_EXIF, true)).toBe('stripped');
});

it('reports a position as included while stripGps is off', () => {
  expect(getLocationOutcome(POSITIONED_EXIF, false)).toBe('included');
});

it('reports a possible location when the metadata could not be read', () => {
  expect(getLocationOutcome(null, false)).toBe('possible');
});

it.each([
  ['position', 'possible'],
  ['placeNames', 'possible'],
  ['cellTower', 'possible'],
  ['description', 'possible'],
  ['embeddedVideo', 'possible'],
  ['unreadableData', 'possible'],
  ['camera', 'notFound'],
  ['date', 'notFound'],
])(
  'reports the disclosure %s without coordinates as %s',
  (disclosure, expected) => {
    const exif = {positionStatus: 'absent', disclosures: [disclosure]};

    expect(getLocationOutcome(exif, false)).toBe(expected);
  },
);
