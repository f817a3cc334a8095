import {Unzlib} from 'fflate';
import {concatBytes} from '../bytes';

const MAX_OUTPUT_LENGTH = 256 * 1024;
// Deflate expands at most 1,032 times, which bounds the output of one step.
const INPUT_STEP_LENGTH = 256;

/** Inflates a PNG chunk's zlib stream. Throws once the output exceeds the limit. */
export const inflateChunk = (bytes: Uint8Array) => {
  const outputs: Uint8Array[] = [];
  let outputLength = 0;
  const stream = new Unzlib(output => {
    outputs.push(output);
    outputLength += output.length;
  });
  for (let start = 0; start < bytes.length; start += INPUT_STEP_LENGTH) {
    const end = start + INPUT_STEP_LENGTH;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
    if (outputLength > MAX_OUTPUT_LENGTH) {
      throw new Error(
        `outputLength must be at most ${MAX_OUTPUT_LENGTH}, got ${outputLength}`,
      );
    }
  }
  return concatBytes(outputs);
};
