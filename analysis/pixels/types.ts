import type {Size} from '../geometry';

/** Opaque 8-bit sRGB pixels in RGBA order, without row padding. */
export interface PixelBuffer extends Size {
  data: Uint8Array;
}

/** One 8-bit luma value for each pixel, in row order. */
export interface LumaPlane extends Size {
  values: Uint8Array;
}
