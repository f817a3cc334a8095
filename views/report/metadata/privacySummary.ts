import type {Disclosure} from '../../../analysis/metadata/types';
import {strings} from '../strings';

export type PrivacyLevel = keyof typeof strings.privacy.titles;

interface PrivacySummary {
  level: PrivacyLevel;
  title: string;
  message: string;
}

const LOCATION_DISCLOSURES: Disclosure[] = [
  'position',
  'placeNames',
  'cellTower',
];
// The app does not parse an embedded video, which can hold its own position.
const UNREADABLE_DISCLOSURES: Disclosure[] = [
  'embeddedVideo',
  'unreadableData',
];

const includesAny = (disclosures: Disclosure[], candidates: Disclosure[]) =>
  candidates.some(candidate => disclosures.includes(candidate));

const getPrivacyLevel = (
  disclosures: Disclosure[],
  isLocationHidden: boolean,
): PrivacyLevel => {
  if (includesAny(disclosures, LOCATION_DISCLOSURES)) {
    return 'location';
  }
  if (isLocationHidden) {
    return 'hiddenLocation';
  }
  if (includesAny(disclosures, UNREADABLE_DISCLOSURES)) {
    return 'unreadable';
  }
  return disclosures.length > 0 ? 'details' : 'none';
};

export const buildPrivacySummary = (
  disclosures: Disclosure[],
  isLocationHidden: boolean,
): PrivacySummary => {
  const level = getPrivacyLevel(disclosures, isLocationHidden);
  const names = disclosures
    .filter(disclosure => disclosure !== 'unreadableData')
    .map(disclosure => strings.privacy.disclosures[disclosure]);
  const sentences = [
    names.length > 0 && strings.privacy.formatDisclosures(names),
    strings.privacy.notes[level],
  ];

  return {
    level,
    title: strings.privacy.titles[level],
    message: sentences.filter(Boolean).join(' '),
  };
};
