import fs from 'node:fs';
import {disk, seedFile} from '../../test/native/disk';
import {nativeModules, simulatePhone} from '../../test/native/phone';
import {readFileBytes, writeFileBytes} from './fileBytes';

// Each base64 padding, and both sides of the 196,608-byte chunk boundary.
const BYTE_COUNTS = [0, 1, 2, 3, 196_607, 196_608, 196_609, 500_000];

const createBytes = byteCount =>
  Uint8Array.from({length: byteCount}, (_, index) => index % 251);
const getPath = () => `${disk.documentDirectory}/file`;

beforeEach(() => simulatePhone('ios'));
afterEach(() => jest.restoreAllMocks());

it.each(BYTE_COUNTS)('reads a file of %i bytes', async byteCount => {
  seedFile(getPath(), createBytes(byteCount));

  const bytes = await readFileBytes(getPath());

  expect(Buffer.compare(bytes, createBytes(byteCount))).toBe(0);
});

it.each(BYTE_COUNTS)('writes a file of %i bytes', async byteCount => {
  await writeFileBytes(getPath(), createBytes(byteCount));

  expect(fs.readFileSync(getPath()).equals(createBytes(byteCount))).toBe(true);
});

it('writes only the bytes inside a subarray', async () => {
  await writeFileBytes(getPath(), createBytes(10).subarray(4, 7));

  expect([...fs.readFileSync(getPath())]).toEqual([4, 5, 6]);
});

it('encodes a large write one chunk at a time', async () => {
  const writeFile = jest.spyOn(nativeModules.ReactNativeBlobUtil, 'writeFile');

  await writeFileBytes(getPath(), createBytes(450_000));

  const characterCounts = writeFile.mock.calls.map(([, , data]) => data.length);
  expect(characterCounts).toEqual([0, 262_144, 262_144, 75_712]);
});

it('lets a timer fire while it decodes a large file', async () => {
  seedFile(getPath(), createBytes(500_000));
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 50));
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await readFileBytes(getPath());

  expect(timerCallback).toHaveBeenCalledTimes(1);
});
