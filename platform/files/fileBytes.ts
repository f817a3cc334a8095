import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';
import {yieldAfterTimeSlice} from '../../analysis/batching';

// blob-util transfers bytes as base64, 4 characters for 3 bytes. Hermes decodes
// a chunk of this size in about 10 ms.
const CHUNK_BYTE_COUNT = 3 * 65_536;
const CHUNK_CHARACTER_COUNT = 4 * 65_536;

/** path is a file or a bundled asset. */
export const readFileBytes = async (path: string) => {
  const base64: string = await BlobUtil.fs.readFile(path, 'base64');
  const paddingIndex = base64.indexOf('=', base64.length - 2);
  const characterCount = paddingIndex < 0 ? base64.length : paddingIndex;
  const bytes = new Uint8Array(Math.floor((characterCount * 3) / 4));
  for (let index = 0; index * CHUNK_BYTE_COUNT < bytes.length; index++) {
    await yieldAfterTimeSlice();
    const start = index * CHUNK_CHARACTER_COUNT;
    const chunk = base64.slice(start, start + CHUNK_CHARACTER_COUNT);
    bytes.set(fromBase64(chunk), index * CHUNK_BYTE_COUNT);
  }
  return bytes;
};

export const appendFileBytes = async (path: string, bytes: Uint8Array) => {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTE_COUNT);
    await BlobUtil.fs.appendFile(path, toBase64(chunk), 'base64');
  }
};

export const writeFileBytes = async (path: string, bytes: Uint8Array) => {
  await BlobUtil.fs.writeFile(path, '', 'utf8');
  await appendFileBytes(path, bytes);
};
