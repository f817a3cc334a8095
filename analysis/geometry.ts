export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Fractions (0 to 1) of the upright image, from its top-left corner. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}
