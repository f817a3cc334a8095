import type {Box} from '../geometry';
import {gradeSharpness} from './grades';
import {TILES_PER_SIDE} from './sharpness';
import type {QualityMetrics} from './types';

const getTileBox = (tileIndex: number): Box => ({
  x: (tileIndex % TILES_PER_SIDE) / TILES_PER_SIDE,
  y: Math.floor(tileIndex / TILES_PER_SIDE) / TILES_PER_SIDE,
  w: 1 / TILES_PER_SIDE,
  h: 1 / TILES_PER_SIDE,
});

/** Returns the tiles whose own sharpness grades as good, in row order. */
export const findSharpTiles = ({sharpnessTiles}: QualityMetrics): Box[] =>
  sharpnessTiles.flatMap((sharpness, tileIndex) =>
    gradeSharpness(sharpness) === 'good' ? [getTileBox(tileIndex)] : [],
  );
