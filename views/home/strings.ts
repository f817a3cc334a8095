import {commonStrings} from '../../components/strings';
import type {ErrorCode} from '../../services/AppError';

interface Notice {
  title: string;
  message: string;
}

const importErrors: Partial<Record<ErrorCode, Notice>> = {
  photosDenied: {
    title: 'Photo access is off',
    message:
      'Allow Stillscope to access your photos in Settings, then pick one to analyze. It stays on this phone.',
  },
  pickerFailed: {
    title: "Couldn't get that photo",
    message:
      "Your library didn't hand it over. If it's stored in the cloud, download it first and try again.",
  },
  unsupportedFormat: {
    title: "This file type isn't supported",
    message:
      "The file isn't a JPEG, HEIC or PNG photo. Pick another one, or save it in one of those formats first.",
  },
  emptyFile: {
    title: 'This file is empty',
    message:
      'It contains no data. Download or copy the photo again, or pick another one.',
  },
  unreadableFile: {
    title: "Couldn't read this file",
    message: 'It may have been moved or deleted. Pick it again.',
  },
  truncatedFile: {
    title: 'This photo is incomplete',
    message:
      'The file ends early, as after an interrupted download. Download or copy it again.',
  },
  damagedFile: {
    title: "Couldn't open this photo",
    message:
      "The file is damaged, or this phone can't decode it. Try another copy of the photo.",
  },
  tooManyPixels: {
    title: 'This photo is too large',
    message:
      'It has more than 100 megapixels, the most that Stillscope can analyze. Pick a smaller version.',
  },
  fileTooLarge: {
    title: 'This file is too large',
    message:
      'It is over 250 MB, the most that Stillscope can analyze. Pick a smaller version.',
  },
  lowStorage: {
    title: 'Not enough storage',
    message:
      'This phone has no room for a copy of the photo. Free up some space and try again.',
  },
  outOfMemory: {
    title: 'Not enough memory',
    message:
      'This phone ran out of memory while opening the photo. Close other apps and try again.',
  },
  storageFailed: {
    title: "Couldn't save this photo",
    message: "Stillscope couldn't write to its storage. Try again.",
  },
};

const unknownImportError: Notice = {
  title: "Couldn't import this photo",
  message: 'Something went wrong while preparing it. Try again.',
};

export const strings = {
  title: 'Stillscope',
  photoLibrary: 'Photo library',
  camera: 'Camera',
  loading: 'Loading your history',
  empty: {
    title: 'Analyze your first photo',
    message:
      'Check focus and exposure, pull out colors and text, and see what a photo reveals.',
    privacy: 'Everything stays on this phone',
  },
  loadFailed: {
    title: "Couldn't load your history",
    message: 'Nothing was changed or deleted.',
  },
  today: 'Today',
  yesterday: 'Yesterday',
  untitled: 'Photo',
  sharpness: 'Sharpness',
  running: 'Analyzing',
  partial: 'Partly analyzed',
  unreadable: {
    section: "Can't be opened",
    damaged: {
      title: 'Unreadable analysis',
      message: 'Its data is damaged. Tap to delete.',
    },
    newerVersion: {
      title: 'Saved by a newer version',
      message: 'Update Stillscope to open this analysis.',
    },
  },
  getImportError: (errorCode: ErrorCode) =>
    importErrors[errorCode] ?? unknownImportError,
  unsavedCapture: "The photo you just took isn't saved yet.",
  discardPhoto: 'Discard photo',
  historyFull: {
    title: 'Your history is full',
    formatMessage: (limit: number, removedCount: number) =>
      `Stillscope keeps your latest ${limit} analyses. If you continue, ${commonStrings.formatCount(removedCount, 'older analysis is', 'older analyses are')} removed now. From then on the oldest are removed without asking, including photos taken in Stillscope.`,
    raiseLimit: 'Raise limit',
    removeOldest: 'Remove oldest',
  },
};
