/**
 * Views RGBA bytes as one word a pixel, without copying. Phones are
 * little-endian, so a word is 0xAABBGGRR.
 */
export const getPixelWords = (data: Uint8Array) =>
  new Int32Array(data.buffer, data.byteOffset, data.length / 4);
