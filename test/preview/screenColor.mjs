import assert from 'node:assert/strict';
import {decode} from 'image-js';

const TIMEOUT_MS = 30_000;
/** Allows for JPEG's rounding. */
const CHANNEL_TOLERANCE = 2;

/** Returns [r, g, b] at the center of the left half of an encoded image. */
export const readLeftHalfColor = bytes => {
  const image = decode(bytes);
  return image.getPixel(image.width >> 2, image.height >> 1).slice(0, 3);
};

/** Waits until the image labelled imageLabel is drawn with expectedColor. */
export const waitForLeftHalfColor = async (page, imageLabel, expectedColor) => {
  const image = page.getByRole('img', {name: imageLabel});
  const deadline = Date.now() + TIMEOUT_MS;
  const isExpected = (value, channel) =>
    Math.abs(value - expectedColor[channel]) <= CHANNEL_TOLERANCE;

  let color;
  do {
    assert.ok(
      Date.now() < deadline,
      `"${imageLabel}" has the color ${color}, expected ${expectedColor}`,
    );
    color = readLeftHalfColor(await image.screenshot());
  } while (!color.every(isExpected));
};
