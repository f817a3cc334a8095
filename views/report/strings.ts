import {commonStrings} from '../../components/strings';
import type {ErrorCode} from '../../services/AppError';

const {formatCount} = commonStrings;

const cleanCopyErrors: Partial<Record<ErrorCode, string>> = {
  lowStorage:
    'This phone has no room for the copy. Free up some space and try again.',
  outOfMemory:
    'This phone ran out of memory while making the copy. Close other apps and try again.',
  shareFailed: "The share sheet didn't open. Try again.",
};

export const strings = {
  title: 'Report',
  loading: 'Opening the report',
  loadFailed: {
    title: "Couldn't open this report",
    message:
      "Stillscope couldn't read its saved results. Try again, or delete it and analyze the photo once more.",
  },
  tabs: {
    info: 'Info',
    objects: 'Objects',
    text: 'Text',
    color: 'Color',
    quality: 'Quality',
    metadata: 'Metadata',
  },
  toolbar: {filters: 'Filters', export: 'Export'},
  step: {
    running: 'Analyzing this part',
    failed: "Couldn't analyze this part",
    othersDone: 'The rest of the report is ready.',
    othersUnaffected: 'Retry runs only this part again.',
    retry: 'Retry',
  },
  photo: {
    label: 'The analyzed photo',
    loadFailed: "Couldn't load the photo",
    original: 'Original',
    formatFilterSwitch: (filterName: string) => `Show ${filterName} filter`,
  },
  objects: {
    showBoxes: 'Show boxes on photo',
    noBoxes: 'These labels describe the whole photo',
    kinds: {object: 'Object', scene: 'Scene'},
    empty: {
      title: 'No objects found',
      message: 'A closer or brighter shot may help.',
    },
  },
  highlightHint: 'Highlights it on the photo',
  text: {
    formatCounts: (blockCount: number, wordCount: number) =>
      `${formatCount(blockCount, 'block')} · ${formatCount(wordCount, 'word')}`,
    formatWordCount: (wordCount: number) => formatCount(wordCount, 'word'),
    copyAll: 'Copy all',
    formatCopyBlock: (blockNumber: number) => `Copy block ${blockNumber}`,
    joinLines: 'Join lines into paragraphs',
    empty: {
      title: 'No text found',
      message: 'If there is text in the photo, try a closer, sharper shot.',
    },
  },
  color: {
    palette: 'Palette',
    copyPalette: 'Copy palette',
    swatchHint: 'Copies the HEX value. Touch and hold to copy the RGB value',
    paletteFormats: {
      hex: {label: 'HEX list', description: 'One color on each line'},
      css: {label: 'CSS variables', description: 'For a style sheet'},
      json: {label: 'JSON', description: 'With RGB values and shares'},
      svg: {label: 'SVG', description: 'Pastes into a design tool as swatches'},
    },
    formatCopiedPalette: (formatLabel: string) => `palette as ${formatLabel}`,
    histogram: 'Histogram',
    formatFilteredHistogram: (filterName: string) =>
      `With the ${filterName} filter`,
    histogramChannels: 'Histogram channels',
    histogramModes: {all: 'All', rgb: 'RGB', luma: 'Luma'},
    tonalRanges: ['Shadows', 'Midtones', 'Highlights'],
    pickColor: 'Pick a color',
    pickColorHint: 'Touch and hold the photo to read any spot',
    pickedHex: 'Picked HEX',
    pickedRgb: 'Picked RGB',
  },
  quality: {
    showOnPhoto: 'Show on photo',
    overlays: {off: 'Off', focus: 'Focus', clipping: 'Clipping'},
    sharpAreas: 'Sharp areas',
    noSharpAreas: 'No part of this photo is sharp enough to mark.',
    formatHighlights: (share: string) => `Lost highlights ${share}`,
    formatShadows: (share: string) => `Lost shadows ${share}`,
  },
  metadata: {
    camera: 'Camera',
    exposure: 'Exposure',
    lens: 'Lens',
    date: 'Date',
    gps: 'GPS',
    noLocation: 'No location data',
    hiddenLocation: "Android may have hidden this photo's location",
    allTags: 'All tags',
    formatBrowseTags: (tagCount: number) =>
      `Browse ${formatCount(tagCount, 'tag')}`,
  },
  privacy: {
    titles: {
      location: 'This photo shows where it was taken',
      hiddenLocation: 'The original may have a location',
      unreadable: 'No location in the readable metadata',
      details: 'No location tags in this photo',
      none: 'No personal metadata in this photo',
    },
    disclosures: {
      position: 'a GPS position',
      placeNames: 'place names',
      cellTower: 'a cell tower or mobile network',
      owner: 'an owner or author',
      serialNumbers: 'serial numbers',
      date: 'the date',
      camera: 'the camera model',
      description: 'a caption or keywords',
      embeddedVideo: 'an embedded video',
    },
    formatDisclosures: (items: string[]) =>
      items.length === 1
        ? `It carries ${items[0]}.`
        : `It carries ${items.slice(0, -1).join(', ')} and ${items.at(-1)}.`,
    notes: {
      location: null,
      hiddenLocation:
        "Android's photo picker can remove a location before Stillscope sees it.",
      unreadable:
        "Stillscope can't read some of its data, which could include a location.",
      details: null,
      none: 'Sharing it reveals only what is visible in the picture.',
    },
    analyzeOriginal: 'Analyze the original file',
    shareCleanCopy: 'Share a clean copy',
    preparingCleanCopy: 'Preparing a clean copy…',
    getCleanCopyError: (errorCode: ErrorCode) =>
      cleanCopyErrors[errorCode] ??
      "Stillscope couldn't make the copy, so nothing was shared. Try again.",
  },
};
