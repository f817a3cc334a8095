import {type IndexRange, runRowBatches} from '../batching';
import type {RgbColor} from '../color/types';
import {LEVEL_COUNT} from '../pixels/channelCounts';
import {getPixelWords} from '../pixels/pixelWords';
import {scanPixels} from '../pixels/scanPixels';
import type {LumaPlane, PixelBuffer} from '../pixels/types';
import {isClippedHighlight, isClippedShadow} from './exposure';

export interface ClippingColors {
  highlight: RgbColor;
  shadow: RgbColor;
}

/** Returns the map's pixel word for each luma value. */
const buildLookupTable = ({highlight, shadow}: ClippingColors) => {
  const table = new Uint8Array(LEVEL_COUNT * 4);
  for (let luma = 0; luma < LEVEL_COUNT; luma++) {
    if (isClippedHighlight(luma)) {
      table.set([highlight.r, highlight.g, highlight.b, 255], luma * 4);
    } else if (isClippedShadow(luma)) {
      table.set([shadow.r, shadow.g, shadow.b, 255], luma * 4);
    }
  }
  return getPixelWords(table);
};

const mapRows = (
  {width, values}: LumaPlane,
  rows: IndexRange,
  lookupTable: Int32Array,
  words: Int32Array,
) => {
  const endIndex = rows.end * width;
  for (let index = rows.start * width; index < endIndex; index++) {
    words[index] = lookupTable[values[index]];
  }
};

/** Returns RGBA bytes that are transparent except at the clipped pixels. */
export const computeClippingMap = async (
  pixels: PixelBuffer,
  colors: ClippingColors,
  signal: AbortSignal,
): Promise<Uint8Array> => {
  const {luma} = await scanPixels(pixels, signal);
  const lookupTable = buildLookupTable(colors);
  const bytes = new Uint8Array(pixels.data.length);
  const words = getPixelWords(bytes);
  await runRowBatches(luma, signal, rows =>
    mapRows(luma, rows, lookupTable, words),
  );
  return bytes;
};
