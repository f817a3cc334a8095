import {
  createFileStoreFake,
  writeTemporaryFile,
} from '../../test/file-store-fake';
import {encodePng} from '../../test/fixtures/images';
import {createPixels} from '../../test/fixtures/pixels';
import {createSkiaImage} from '../../test/fixtures/skiaImage';
import {readPixelColor, readPixels} from './readPixels';

const getColor = (x, y) => [x, y, 7];

describe('readPixels', () => {
  const fileStore = createFileStoreFake();

  it('returns the pixels in RGBA order', async () => {
    const uri = writeTemporaryFile(encodePng(createPixels(2, 1, getColor)));

    const {width, height, data} = await readPixels(fileStore, uri);

    expect([width, height, [...data]]).toEqual([
      2,
      1,
      [0, 0, 7, 255, 1, 0, 7, 255],
    ]);
  });

  it('rejects for a missing file', async () => {
    await expect(
      readPixels(fileStore, `${fileStore.cacheDirectoryUri}/missing`),
    ).rejects.toThrow('ENOENT');
  });

  it.each([
    [[], 'emptyFile'],
    [[1, 2, 3], 'damagedFile'],
  ])('rejects the bytes %j with %s', async (bytes, code) => {
    const uri = writeTemporaryFile(Uint8Array.from(bytes));

    await expect(readPixels(fileStore, uri)).rejects.toMatchObject({code});
  });
});

describe('readPixelColor', () => {
  it.each([
    [0.24, 0.49, 0, 0],
    [0.25, 0.5, 1, 1],
    [1, 1, 3, 1],
    [-0.5, 2, 0, 1],
  ])('reads (%d, %d) from column %i and row %i', (x, y, column, row) => {
    const image = createSkiaImage(createPixels(4, 2, getColor));

    expect(readPixelColor(image, {x, y})).toEqual({r: column, g: row, b: 7});
  });
});
