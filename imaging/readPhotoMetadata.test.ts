import fc from 'fast-check';
import sum from 'lodash/sum';
import {AppError} from '../services/AppError';
import {
  createChunk,
  createJpeg,
  createPng,
  padScanData,
} from '../test/fixtures/containers';
import {
  createSampleFiles,
  generateAlterations,
  generateTruncations,
  PROPERTY_OPTIONS,
} from '../test/fixtures/damage';
import {createHeic} from '../test/fixtures/heic';
import {createCameraJpeg} from '../test/fixtures/metadata';
import {createRecordingFileStore, readMetadata} from '../test/read-metadata';

const countReadBytes = async bytes => {
  const fileStore = createRecordingFileStore();
  await readMetadata(bytes, fileStore);
  return sum(fileStore.readLengths);
};

describe('readPhotoMetadata', () => {
  it('describes a rotated camera JPEG', async () => {
    const bytes = createCameraJpeg({orientation: 6});
    expect((await readMetadata(bytes)).imageInfo).toEqual({
      width: 64,
      height: 48,
      megapixels: 0.003072,
      fileSizeBytes: bytes.length,
      format: 'JPEG',
      colorSpace: 'sRGB',
      bitDepth: 8,
      hasAlpha: false,
      orientation: 6,
      aspectRatio: '3:4',
    });
  });

  it('reads the capture fields and the position of a camera JPEG', async () => {
    const position = {latitude: -33.8642, longitude: 151.2166};
    const {exif} = await readMetadata(createCameraJpeg({position}));
    expect(exif).toMatchObject({
      make: 'Canon',
      model: 'Canon EOS R6',
      lens: 'RF50mm F1.8 STM',
      fNumber: 1.8,
      exposureTime: 0.004,
      focalLength: 50,
      iso: 100,
      takenAt: '2024-07-16T14:03:05',
      latitude: -33.8642,
      longitude: 151.2166,
      altitude: null,
      positionStatus: 'present',
      disclosures: ['position', 'date', 'camera'],
    });
  });

  it('reports blanked GPS tags as blank, not as a position', async () => {
    const {exif} = await readMetadata(createCameraJpeg({hasBlankGps: true}));
    expect(exif).toMatchObject({
      latitude: null,
      positionStatus: 'blank',
      disclosures: ['date', 'camera'],
    });
  });

  it.each([
    ['JPEG', createJpeg()],
    ['PNG', createPng()],
    ['HEIC', createHeic()],
  ])('finds no disclosure in a bare %s', async (_format, bytes) => {
    expect((await readMetadata(bytes)).exif.disclosures).toEqual([]);
  });

  it('reads as many bytes of a 9 MB JPEG as of a 3 MB one', async () => {
    const [smallCount, largeCount] = await Promise.all(
      [3_000_000, 9_000_000].map(byteCount =>
        countReadBytes(padScanData(createCameraJpeg(), byteCount)),
      ),
    );
    expect(largeCount).toBe(smallCount);
  });

  it('reads under 500 KB of an 8 MB PNG in 8 KB chunks', async () => {
    const afterImageData = Array(1000).fill(
      createChunk('IDAT', Buffer.alloc(8192)),
    );
    expect(await countReadBytes(createPng({afterImageData}))).toBeLessThan(
      500_000,
    );
  });

  it('reads one buffer of a 3 MB HEIC', async () => {
    expect(
      await countReadBytes(createHeic({data: Buffer.alloc(3_000_000)})),
    ).toBe(32_768);
  });
});

describe.each(Object.entries(createSampleFiles()))(
  'a damaged %s',
  (_format, sample) => {
    it('is refused with an AppError wherever it is truncated', async () => {
      await fc.assert(
        fc.asyncProperty(generateTruncations(sample), async bytes => {
          await expect(readMetadata(bytes)).rejects.toBeInstanceOf(AppError);
        }),
        PROPERTY_OPTIONS,
      );
    });

    it('gives an AppError or a result that survives JSON storage', async () => {
      await fc.assert(
        fc.asyncProperty(generateAlterations(sample), bytes =>
          readMetadata(bytes).then(
            result =>
              expect(JSON.parse(JSON.stringify(result))).toEqual(result),
            error => expect(error).toBeInstanceOf(AppError),
          ),
        ),
        PROPERTY_OPTIONS,
      );
    });
  },
);
