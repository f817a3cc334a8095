import type {Box, Point} from '../geometry';

/** One line as a platform recognizes it. Lines arrive in no defined order. */
export interface TextLine {
  text: string;
  /** 0 to 1. */
  confidence: number;
  /**
   * The text's own top-left, top-right, bottom-right and bottom-left corners,
   * as fractions of the image from its top-left corner. They can lie outside it.
   */
  corners: [Point, Point, Point, Point];
}

export interface TextBlock {
  /** Printed rows, separated by `\n`. */
  text: string;
  /** 0 to 1. */
  confidence: number;
  box: Box;
  /** Zero-based index in reading order. */
  order: number;
}
