import fc from 'fast-check';
import {AppError} from '../../services/AppError';
import {
  createFileStoreFake,
  readFileBytesSync,
  writeTemporaryFile,
} from '../../test/file-store-fake';
import {
  createChunk,
  createJpeg,
  createPng,
  createSegment,
  createVideo,
  padScanData,
} from '../../test/fixtures/containers';
import {
  createSampleFiles,
  generateAlterations,
  generateTruncations,
  PROPERTY_OPTIONS,
} from '../../test/fixtures/damage';
import {decodePixels} from '../../test/fixtures/images';
import {
  createCameraJpeg,
  createExifSegment,
  createIccSegment,
  createIptcSegment,
  createXmpSegment,
} from '../../test/fixtures/metadata';
import {createRecordingFileStore, readMetadata} from '../../test/read-metadata';
import {encodeExif} from './encodeExif';
import {replaceMetadata} from './replaceMetadata';

const CONTENT = {
  orientation: 1,
  colorSpace: 'sRGB',
  capture: null,
  position: null,
};
const NEW_SEGMENT = createExifSegment(encodeExif(CONTENT));
const NEW_CHUNK = createChunk('eXIf', encodeExif(CONTENT));
const SAMPLES = createSampleFiles();

const stripBytes = async (bytes, format, fileStore = createFileStoreFake()) => {
  const uri = `${fileStore.cacheDirectoryUri}/image`;
  await replaceMetadata(
    fileStore,
    writeTemporaryFile(bytes),
    {uri, format},
    CONTENT,
  );
  return readFileBytesSync(uri);
};

describe('replaceMetadata on a JPEG', () => {
  const stripJpeg = options => stripBytes(createJpeg(options), 'jpeg');

  it.each([
    ['XMP', {segments: [createXmpSegment('<app:City>Paris</app:City>')]}],
    ['IPTC', {segments: [createIptcSegment([90, 'Paris'])]}],
    ['a comment', {segments: [createSegment(0xfe, 'Paris')]}],
    [
      'an APP2 segment that is no profile',
      {segments: [createSegment(0xe2, 'MPF\0')]},
    ],
    [
      'a JFIF extension',
      {segments: [createSegment(0xe0, 'JFXX\0\x10', createCameraJpeg())]},
    ],
    ['stray bytes', {segments: [createSegment(0xe4), 'Paris\xff\xff']}],
    ['a secondary image', {trailer: createCameraJpeg()}],
    ['a motion video', {trailer: createVideo()}],
  ])('drops %s', async (_name, options) => {
    expect(await stripJpeg(options)).toEqual(
      createJpeg({segments: [NEW_SEGMENT]}),
    );
  });

  it.each([
    ['the color profile', createIccSegment('Display P3')],
    ["Adobe's color transform", createSegment(0xee, 'Adobe\0\x64\0\0\0\0\x01')],
  ])('keeps %s', async (_name, segment) => {
    expect(await stripJpeg({segments: [segment]})).toEqual(
      createJpeg({segments: [NEW_SEGMENT, segment]}),
    );
  });

  it('keeps the JFIF segment without its thumbnail', async () => {
    const createJfif = thumbnail =>
      createSegment(0xe0, 'JFIF\0\x01\x02\x01\0\x48\0\x48', thumbnail);
    expect(await stripJpeg({segments: [createJfif('\x01\x01rgb')]})).toEqual(
      createJpeg({segments: [createJfif('\0\0'), NEW_SEGMENT]}),
    );
  });

  it('drops a segment between two scans and keeps both scans', async () => {
    const scan = [
      createSegment(0xda, [1, 1, 0, 1, 63, 0]),
      '\x12\xff\0\xff\xd0\x34',
    ];
    const afterScan = [createSegment(0xfe, 'Paris \xff\xd9'), ...scan];
    expect(await stripJpeg({afterScan})).toEqual(
      createJpeg({segments: [NEW_SEGMENT], afterScan: scan}),
    );
  });

  it.each([32_767, 32_768, 32_769, 32_770])(
    'finds an EOI that ends at %i, near the end of a read',
    async length => {
      const afterScan = [Buffer.alloc(length - createJpeg().length, 1)];
      expect(
        await stripJpeg({afterScan, trailer: createCameraJpeg()}),
      ).toHaveLength(length + NEW_SEGMENT.length);
    },
  );

  it('holds at most 128 KB of a 3 MB file at a time', async () => {
    const fileStore = createRecordingFileStore();
    await stripBytes(
      padScanData(createCameraJpeg(), 3_000_000),
      'jpeg',
      fileStore,
    );
    expect(Math.max(...fileStore.readLengths)).toBe(131_072);
  });
});

describe('replaceMetadata on a PNG', () => {
  const stripPng = options => stripBytes(createPng(options), 'png');

  it.each([
    ['text', {chunks: [createChunk('tEXt', 'City\0Paris')]}],
    ['a private chunk', {chunks: [createChunk('prVt', 'Paris')]}],
    [
      'EXIF after the image data',
      {afterImageData: [createChunk('eXIf', 'Paris')]},
    ],
    ['bytes after IEND', {trailer: 'Paris'}],
  ])('drops %s', async (_name, options) => {
    expect(await stripPng(options)).toEqual(createPng({chunks: [NEW_CHUNK]}));
  });

  it.each(['PLTE', 'tRNS', 'iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP'])(
    'keeps %s',
    async type => {
      const chunk = createChunk(type, 'data');
      expect(await stripPng({chunks: [chunk]})).toEqual(
        createPng({chunks: [NEW_CHUNK, chunk]}),
      );
    },
  );
});

describe.each([
  ['jpeg', SAMPLES.JPEG],
  ['png', SAMPLES.PNG],
])('replaceMetadata for %s output', (format, sample) => {
  it('leaves the decoded pixels unchanged', async () => {
    expect(decodePixels(await stripBytes(sample, format))).toEqual(
      decodePixels(sample),
    );
  });

  it('refuses a source in another format', async () => {
    await expect(stripBytes(SAMPLES.HEIC, format)).rejects.toMatchObject({
      code: 'unsupportedFormat',
    });
  });

  it('gives an AppError wherever the source is truncated', async () => {
    await fc.assert(
      fc.asyncProperty(generateTruncations(sample), async bytes => {
        await expect(stripBytes(bytes, format)).rejects.toBeInstanceOf(
          AppError,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives an AppError or a file without disclosures for an altered source', async () => {
    await fc.assert(
      fc.asyncProperty(generateAlterations(sample), bytes =>
        stripBytes(bytes, format).then(
          async output =>
            expect((await readMetadata(output)).exif.disclosures).toEqual([]),
          error => expect(error).toBeInstanceOf(AppError),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
