import {commonStrings} from '../../components/strings';
import type {Appearance} from '../../store/settings';

const formatAnalysisCount = (count: number) =>
  commonStrings.formatCount(count, 'analysis', 'analyses');

export const strings = {
  title: 'Settings',
  onDeviceTitle: 'Your photos stay on this phone',
  onDeviceMessage:
    'Stillscope analyzes everything on the device. No photo, text or metadata is ever uploaded.',
  readFailed:
    "Couldn't read your saved settings, so changes here won't be saved. Restart Stillscope, or reset them.",
  reset: 'Reset settings',
  writeFailed:
    "Couldn't save your settings. Free up some storage and try again.",
  appearance: 'Appearance',
  appearances: {auto: 'Auto', light: 'Light', dark: 'Dark'} satisfies Record<
    Appearance,
    string
  >,
  privacySection: 'Privacy',
  statistics: 'Anonymous usage statistics',
  statisticsDescription: 'Never includes anything from your photos',
  trackedStatisticsDescription:
    'Not anonymous while tracking is allowed. Never includes anything from your photos.',
  tracking: 'Tracking permission',
  trackingStatuses: {
    unknown: 'Not asked',
    granted: 'Allowed',
    denied: 'Not allowed',
  },
  privacyPolicy: 'Privacy policy',
  historySection: 'History',
  historyLimit: 'History limit',
  storageUsed: 'Storage used',
  historyNotLoaded:
    "Your history hasn't loaded. Go back and load it to change these settings.",
  aboutSection: 'About',
  licenses: 'Open-source licenses',
  version: 'Version',
  limit: {
    message: 'When history is full, the oldest analyses are removed.',
    label: 'Analyses to keep',
    describeRange: (min: number, max: number) => `From ${min} to ${max}`,
    describeInvalid: (min: number, max: number) =>
      `Enter a whole number from ${min} to ${max}.`,
    save: 'Save',
    back: 'Back',
    formatConfirmation: (count: number) =>
      count === 1
        ? 'Delete the oldest analysis?'
        : `Delete the ${count} oldest analyses?`,
    describeConsequence: (limit: number) =>
      `Only the newest ${limit} are kept.`,
    failed: "Couldn't finish changing the limit. Try again.",
  },
  deleteAll: {
    action: 'Delete all history',
    title: 'Delete all history?',
    describeConsequence: (count: number) =>
      `This removes ${formatAnalysisCount(count)} and can't be undone.`,
    confirm: 'Delete all',
    done: 'History deleted',
    failed: "Couldn't delete everything. Try again.",
  },
  libraryPhotosStay: 'Photos in your library stay.',
  unknownCameraPhotos:
    'Any photo taken in Stillscope is lost unless you have exported it.',
};
