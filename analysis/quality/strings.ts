import type {Grade} from './types';

export const GRADE_LABELS: Record<Grade, string> = {
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const QUALITY_STRINGS = {
  sharpness: {
    title: 'Sharpness',
    formatDetail: (sharpestArea: number) => `sharpest area ${sharpestArea}`,
    good: 'Edges and fine detail are crisp.',
    fair: 'The photo is slightly soft overall.',
    poor: 'Soft overall: blurred, or with little fine detail.',
    partlySharp: 'Part of the photo is sharp and the rest is soft.',
    partlyFair: 'Part of the photo is fairly sharp and the rest is soft.',
  },
  exposure: {
    title: 'Exposure',
    detail: 'average brightness, 0–255',
    balanced: 'Balanced.',
    dark: {fair: 'A little dark.', poor: 'Very dark.'},
    bright: {fair: 'A little bright.', poor: 'Very bright.'},
    clipped: {fair: 'Some detail is lost.', poor: 'Much detail is lost.'},
    formatClippedShares: (highlights: string, shadows: string) =>
      `Clipped: ${highlights} highlights, ${shadows} shadows.`,
  },
  contrast: {
    title: 'Contrast',
    detail: 'spread of brightness',
    good: 'Light and dark tones are well separated.',
    fair: 'The tones are a little flat.',
    poor: 'Flat: most tones are nearly the same.',
  },
  noise: {
    title: 'Noise',
    detail: 'grain level, lower is cleaner',
    good: 'Clean, with little visible grain.',
    fair: 'Some grain shows up close.',
    poor: 'Strong grain hides fine detail.',
  },
};
