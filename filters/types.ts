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

export interface Filter {
  id: FilterId;
  name: string;
  kind: 'color' | 'tone' | 'monochrome' | 'effect';
  params: Record<string, number>;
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
