import {AppError} from '../services/AppError';
import {createFileStoreFake, writeTemporaryFile} from '../test/file-store-fake';
import {
  createChunk,
  createJpeg,
  createPng,
  createSegment,
  createVideo,
  joinBytes,
  padScanData,
} from '../test/fixtures/containers';
import {createExifItem, createHeic} from '../test/fixtures/heic';
import {
  createCameraJpeg,
  createCameraTiff,
  createExifSegment,
} from '../test/fixtures/metadata';
import {inspectImageFile} from './inspectImageFile';

const inspectBytes = (bytes, overrides = {}) =>
  inspectImageFile(
    {...createFileStoreFake(), ...overrides},
    writeTemporaryFile(bytes, 'photo.jpg'),
  );

describe('inspectImageFile', () => {
  it.each([
    ['JPEG', createJpeg()],
    ['PNG', createPng()],
    ['HEIC', createHeic()],
  ])(
    'detects %s from the bytes of a file named .jpg',
    async (format, bytes) => {
      expect(await inspectBytes(bytes)).toEqual({
        format,
        displaySize: {width: 64, height: 48},
        fileSizeBytes: bytes.length,
      });
    },
  );

  it('swaps the sides for orientation 6', async () => {
    const {displaySize} = await inspectBytes(
      createCameraJpeg({orientation: 6}),
    );
    expect(displaySize).toEqual({width: 48, height: 64});
  });

  it.each([
    ['a motion video', createJpeg({trailer: createVideo()})],
    ['a 200 KB trailer', createJpeg({trailer: Buffer.alloc(200_000, 1)})],
    ['EOI across two reads', createJpeg({trailer: Buffer.alloc(65_535, 1)})],
    [
      'stray bytes between segments',
      createJpeg({segments: [createSegment(0xfe, 'note'), '\0\0\xff']}),
    ],
    ['damaged EXIF', createJpeg({segments: [createExifSegment('damaged')]})],
  ])('accepts a JPEG with %s', async (_name, bytes) => {
    expect((await inspectBytes(bytes)).format).toBe('JPEG');
  });

  it('accepts exactly 100 megapixels', async () => {
    const {displaySize} = await inspectBytes(
      createHeic({width: 10_000, height: 10_000}),
    );
    expect(displaySize).toEqual({width: 10_000, height: 10_000});
  });

  it.each([
    ['an empty file', 'emptyFile', joinBytes()],
    ['GIF', 'unsupportedFormat', joinBytes('GIF89a\x01\0\x01\0')],
    ['WebP', 'unsupportedFormat', joinBytes('RIFF\x24\0\0\0WEBPVP8 ')],
    ['TIFF', 'unsupportedFormat', createCameraTiff()],
    ['MP4', 'unsupportedFormat', createVideo()],
    ['AVIF', 'unsupportedFormat', createHeic({brands: 'avif\0\0\0\0mif1'})],
    [
      'HEIF without HEVC',
      'unsupportedFormat',
      createHeic({type: 'jpeg', codecProperties: []}),
    ],
    [
      'one row above 100 MP',
      'tooManyPixels',
      createHeic({width: 10_000, height: 10_001}),
    ],
    [
      'a JPEG truncated in its header',
      'truncatedFile',
      createCameraJpeg().subarray(0, 100),
    ],
    [
      'a JPEG without its last byte',
      'truncatedFile',
      createJpeg().subarray(0, -1),
    ],
    [
      'a large JPEG truncated in its scan',
      'truncatedFile',
      padScanData(createJpeg(), 300_000).subarray(0, 200_000),
    ],
    [
      'a truncated JPEG with a complete thumbnail',
      'truncatedFile',
      createJpeg({
        segments: [createSegment(0xe0, 'JFXX\0\x10', createJpeg())],
      }).subarray(0, -10),
    ],
    ['a JPEG whose end is zeroed', 'truncatedFile', createJpeg().fill(0, -20)],
    [
      'a PNG truncated in its image data',
      'truncatedFile',
      createPng().subarray(0, -30),
    ],
    ['a PNG without IEND', 'truncatedFile', createPng().subarray(0, -12)],
    [
      'a HEIC truncated in its meta box',
      'truncatedFile',
      createHeic().subarray(0, 60),
    ],
    [
      'a HEIC truncated in its image data',
      'truncatedFile',
      createHeic().subarray(0, -1),
    ],
    [
      'a HEIC truncated in its final EXIF',
      'truncatedFile',
      createHeic({items: [createExifItem(createCameraTiff())]}).subarray(0, -1),
    ],
    ['a JPEG without a frame', 'damagedFile', joinBytes('\xff\xd8\xff\xd9')],
    [
      'a PNG with an invalid chunk type',
      'damagedFile',
      createPng({chunks: [createChunk('\0\0\0\0')]}),
    ],
    ['a width of 0', 'damagedFile', createHeic({width: 0})],
  ])('refuses %s as %s', async (_name, code, bytes) => {
    await expect(inspectBytes(bytes)).rejects.toMatchObject({code});
  });

  it('refuses a file of 250 MB and one byte', async () => {
    const getFileSize = async () => 250_000_001;
    await expect(
      inspectBytes(createPng(), {getFileSize}),
    ).rejects.toMatchObject({code: 'fileTooLarge'});
  });

  it('accepts a file of exactly 250 MB', async () => {
    const getFileSize = async () => 250_000_000;
    const bytes = createPng({trailer: Buffer.alloc(100_000)});
    expect((await inspectBytes(bytes, {getFileSize})).format).toBe('PNG');
  });

  it('refuses a missing file as unreadable', async () => {
    const fileStore = createFileStoreFake();
    await expect(
      inspectImageFile(fileStore, `${fileStore.cacheDirectoryUri}/missing`),
    ).rejects.toMatchObject({code: 'unreadableFile'});
  });

  it('refuses a file that is shorter than its reported size', async () => {
    const getFileSize = async () => 1_000_000;
    await expect(
      inspectBytes(createJpeg(), {getFileSize}),
    ).rejects.toMatchObject({code: 'unreadableFile'});
  });

  it('keeps the code of a read that fails for low storage', async () => {
    const readBytes = () =>
      Promise.reject(new AppError('lowStorage', 'ENOSPC'));
    await expect(inspectBytes(createJpeg(), {readBytes})).rejects.toMatchObject(
      {code: 'lowStorage'},
    );
  });
});
