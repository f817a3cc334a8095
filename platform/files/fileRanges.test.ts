import fs from 'node:fs';
import {disk, seedFile} from '../../test/native/disk';
import {PLATFORMS, simulatePhone} from '../../test/native/phone';
import {createFileStore} from './fileStore';

const RANGE_CASES = [
  [0, 10, '0123456789'],
  [0, 4, '0123'],
  [3, 6, '345'],
  [8, 99, '89'],
  [0, 0, ''],
  [10, 12, ''],
  [50, 60, ''],
];
// Spans three slices. A period of 7 divides no slice size.
const LARGE_CONTENT = Buffer.alloc(5_000_000, 'abcdefg');
const LARGE_RANGE = {start: 3, end: 4_999_998};

describe.each(PLATFORMS)('on %s', os => {
  let fileStore;

  const seedSource = content =>
    seedFile(`${disk.documentDirectory}/source`, content);
  const readTarget = () => fs.readFileSync(`${disk.documentDirectory}/target`);
  const getUri = name => `${fileStore.documentDirectoryUri}/${name}`;
  const readRange = range => fileStore.readBytes(getUri('source'), range);
  const appendRange = range =>
    fileStore.appendFileRange(getUri('target'), getUri('source'), range);

  beforeEach(() => {
    simulatePhone(os);
    fileStore = createFileStore();
    seedSource('0123456789');
  });

  it.each(RANGE_CASES)('reads %i to %i as %j', async (start, end, text) => {
    const bytes = await readRange({start, end});

    expect(Buffer.from(bytes).toString()).toBe(text);
  });

  it.each(RANGE_CASES)('appends %i to %i as %j', async (start, end, text) => {
    seedFile(`${disk.documentDirectory}/target`, 'header:');

    await appendRange({start, end});

    expect(readTarget().toString()).toBe(`header:${text}`);
  });

  it('reads a range of several slices', async () => {
    seedSource(LARGE_CONTENT);

    const bytes = await readRange(LARGE_RANGE);

    expect(LARGE_CONTENT.subarray(3, -2).equals(bytes)).toBe(true);
  });

  it('appends a range of several slices', async () => {
    seedSource(LARGE_CONTENT);

    await appendRange(LARGE_RANGE);

    expect(LARGE_CONTENT.subarray(3, -2).equals(readTarget())).toBe(true);
  });

  it('returns its own range to each concurrent read', async () => {
    const results = await Promise.all([
      readRange({start: 1, end: 3}),
      readRange({start: 5, end: 7}),
    ]);

    expect(results.map(bytes => Buffer.from(bytes).toString())).toEqual([
      '12',
      '56',
    ]);
  });

  it('reads a whole small file on a full disk', async () => {
    disk.freeByteCount = 0;

    expect(await readRange({start: 0, end: 99})).toHaveLength(10);
  });

  it('rejects a read with lowStorage if its slice is truncated', async () => {
    disk.freeByteCount = 4;

    await expect(readRange({start: 1, end: 6})).rejects.toMatchObject({
      code: 'lowStorage',
    });
  });

  it.each([
    ['its slice', 4],
    ['the appended copy', 9],
  ])(
    'rejects an append with lowStorage if %s is truncated',
    async (_part, freeByteCount) => {
      disk.freeByteCount = freeByteCount;

      await expect(appendRange({start: 1, end: 6})).rejects.toMatchObject({
        code: 'lowStorage',
      });
    },
  );

  it.each([
    ['complete', 100],
    ['failed', 4],
  ])('leaves no slice after a %s read', async (_outcome, freeByteCount) => {
    disk.freeByteCount = freeByteCount;

    await readRange({start: 1, end: 6}).catch(() => {});

    expect(fs.readdirSync(disk.cacheDirectory)).toEqual([]);
  });
});
