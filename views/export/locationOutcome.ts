import type {Disclosure, ExifData} from '../../analysis/metadata/types';

export type LocationOutcome = 'stripped' | 'included' | 'possible' | 'notFound';

const POSSIBLE_LOCATION_DISCLOSURES: Disclosure[] = [
  'position',
  'placeNames',
  'cellTower',
  'description',
  'embeddedVideo',
  'unreadableData',
];

/** What an export reveals of the location. exif is null if it couldn't be read. */
export const getLocationOutcome = (
  exif: ExifData | null,
  stripGps: boolean,
): LocationOutcome => {
  if (stripGps) {
    return 'stripped';
  }
  if (!exif) {
    return 'possible';
  }
  if (exif.positionStatus === 'present') {
    return 'included';
  }
  const mayHoldLocation = exif.disclosures.some(disclosure =>
    POSSIBLE_LOCATION_DISCLOSURES.includes(disclosure),
  );
  return mayHoldLocation ? 'possible' : 'notFound';
};
