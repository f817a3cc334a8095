import type {Filter, FilterId} from './types';

const DEFINITIONS: Record<FilterId, Omit<Filter, 'id'>> = {
  vivid: {
    name: 'Vivid',
    kind: 'color',
    params: {saturation: 1.5, contrast: 1.05},
  },
  muted: {name: 'Muted', kind: 'color', params: {saturation: 0.5}},
  warm: {
    name: 'Warm',
    kind: 'color',
    params: {redGain: 1.11, blueGain: 0.86},
  },
  cool: {
    name: 'Cool',
    kind: 'color',
    params: {redGain: 0.87, blueGain: 1.12, blueOffset: 0.02},
  },
  golden: {
    name: 'Golden',
    kind: 'color',
    params: {
      saturation: 0.8,
      redGain: 1.18,
      greenGain: 1.01,
      blueGain: 0.74,
      redOffset: 0.07,
      greenOffset: 0.03,
    },
  },
  rose: {
    name: 'Rose',
    kind: 'color',
    params: {
      saturation: 0.85,
      greenGain: 0.95,
      blueGain: 0.96,
      redOffset: 0.09,
      blueOffset: 0.03,
    },
  },
  brighten: {
    name: 'Brighten',
    kind: 'tone',
    params: {gain: 1.18, offset: 0.05},
  },
  darken: {name: 'Darken', kind: 'tone', params: {gain: 0.74}},
  punch: {
    name: 'Punch',
    kind: 'tone',
    params: {saturation: 1.05, contrast: 1.35},
  },
  soft: {
    name: 'Soft',
    kind: 'tone',
    params: {saturation: 1.15, contrast: 0.78, offset: 0.03},
  },
  fade: {
    name: 'Fade',
    kind: 'tone',
    params: {saturation: 0.6, gain: 0.82, offset: 0.16},
  },
  vintage: {
    name: 'Vintage',
    kind: 'effect',
    params: {
      saturation: 0.6,
      contrast: 0.86,
      blueGain: 0.78,
      redOffset: 0.06,
      greenOffset: 0.02,
      blueOffset: 0.04,
    },
  },
  cinema: {
    name: 'Cinema',
    kind: 'effect',
    params: {
      saturation: 0.75,
      contrast: 1.08,
      redGain: 1.2,
      blueGain: 0.78,
      redOffset: -0.09,
      greenOffset: 0.01,
      blueOffset: 0.1,
    },
  },
  sepia: {
    name: 'Sepia',
    kind: 'monochrome',
    params: {
      saturation: 0,
      redGain: 1.04,
      greenGain: 0.95,
      blueGain: 0.8,
      redOffset: 0.08,
      greenOffset: 0.03,
    },
  },
  mono: {name: 'Mono', kind: 'monochrome', params: {saturation: 0}},
  silver: {
    name: 'Silver',
    kind: 'monochrome',
    params: {
      saturation: 0,
      redWeight: 0.5,
      greenWeight: 0.45,
      blueWeight: 0.05,
      gain: 0.92,
      offset: 0.14,
    },
  },
  noir: {
    name: 'Noir',
    kind: 'monochrome',
    params: {saturation: 0, contrast: 1.5, offset: -0.04},
  },
  invert: {name: 'Invert', kind: 'effect', params: {contrast: -1}},
};

export const getFilter = (id: FilterId): Filter => ({id, ...DEFINITIONS[id]});

/** In display order. */
export const FILTERS = (Object.keys(DEFINITIONS) as FilterId[]).map(getFilter);
