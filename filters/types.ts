export type FilterId =
  | 'vivid'
  | 'muted'
  | 'warm'
  | 'cool'
  | 'golden'
  | 'rose'
  | 'brighten'
  | 'darken'
  | 'punch'
  | 'soft'
  | 'fade'
  | 'vintage'
  | 'cinema'
  | 'sepia'
  | 'mono'
  | 'silver'
  | 'noir'
  | 'invert';

export interface FilterParams {
  /** 0 is grey and 1 is unchanged. */
  saturation: number;
  /** Each channel's share of that grey. The three weights sum to 1. */
  redWeight: number;
  greenWeight: number;
  blueWeight: number;
  /** Multipliers, for all channels and for each. */
  gain: number;
  redGain: number;
  greenGain: number;
  blueGain: number;
  /** Multiplies the distance from middle grey; -1 inverts. */
  contrast: number;
  /** Added fractions of the full range, for all channels and for each. */
  offset: number;
  redOffset: number;
  greenOffset: number;
  blueOffset: number;
}

export interface Filter {
  id: FilterId;
  name: string;
  kind: 'color' | 'tone' | 'monochrome' | 'effect';
  /** An omitted parameter leaves the image unchanged. */
  params: Partial<FilterParams>;
}

export interface FilterSelection {
  filterId: FilterId;
  /** 0 to 100. */
  intensity: number;
}

/**
 * A row-major 4×5 matrix on gamma-encoded, unpremultiplied sRGB. Channels and
 * the offsets in the fifth column range from 0 to 1.
 */
export type ColorMatrix = number[];
