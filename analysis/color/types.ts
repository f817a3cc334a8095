/** Integer sRGB channels, 0 to 255. */
export interface RgbColor {
  r: number;
  g: number;
  b: number;
}

export interface ColorSwatch extends RgbColor {
  /** `#RRGGBB`, upper case. */
  hex: string;
  /** Fraction of the pixels, 0 to 1. */
  share: number;
  /** 1 for the largest share. */
  rank: number;
}

/** Pixel counts in 256 bins for each channel. */
export interface Histogram {
  r: number[];
  g: number[];
  b: number[];
  luma: number[];
  isFiltered: boolean;
}
