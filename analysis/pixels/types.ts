import type {Size} from '../geometry';

/** Opaque 8-bit sRGB pixels in RGBA order, without row padding. */
export interface PixelBuffer extends Size {
  data: Uint8Array;
}
