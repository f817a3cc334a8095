import {zlibSync} from 'fflate';
import {
  createChunk,
  createPng,
  joinBytes,
} from '../../test/fixtures/containers';
import {
  createCameraTiff,
  createIccProfile,
  createTiff,
  createXmp,
} from '../../test/fixtures/metadata';
import {readMetadata} from '../../test/read-metadata';

const BIT_DEPTH_OFFSET = 24;

const createRawProfileChunk = (type, bytes) => {
  const text = `\n${type}\n ${bytes.length}\n${Buffer.from(bytes).toString('hex')}\n`;
  return createChunk(
    'zTXt',
    `Raw profile type ${type}\0\0`,
    zlibSync(joinBytes(text)),
  );
};

describe('a PNG', () => {
  it.each([
    [
      '4-bit gray',
      [4, 0],
      [],
      {bitDepth: 4, hasAlpha: false, colorSpace: 'Grayscale'},
    ],
    ['16-bit RGBA', [16, 6], [], {bitDepth: 16, hasAlpha: true}],
    [
      'an opaque palette',
      [8, 3],
      [],
      {hasAlpha: false, colorSpace: 'Untagged RGB'},
    ],
    [
      'a palette with tRNS',
      [8, 3],
      [createChunk('tRNS', '\0')],
      {hasAlpha: true},
    ],
  ])('reports %s', async (_name, depthAndColorType, chunks, expected) => {
    const bytes = createPng({chunks});
    bytes.set(depthAndColorType, BIT_DEPTH_OFFSET);
    expect((await readMetadata(bytes)).imageInfo).toMatchObject(expected);
  });

  it.each([
    ['sRGB', createChunk('sRGB', '\0')],
    ['Rec. 2020 PQ', createChunk('cICP', [9, 16, 0, 1])],
    [
      'Display P3',
      createChunk('iCCP', 'P3\0\0', zlibSync(createIccProfile('Display P3'))),
    ],
  ])('declares the color space %s', async (expected, chunk) => {
    const {imageInfo} = await readMetadata(createPng({chunks: [chunk]}));
    expect(imageInfo.colorSpace).toBe(expected);
  });

  it.each([
    ['eXIf', createChunk('eXIf', createCameraTiff())],
    [
      'eXIf with a JPEG identifier',
      createChunk('eXIf', 'Exif\0\0', createCameraTiff()),
    ],
    [
      'a raw EXIF profile',
      createRawProfileChunk('exif', joinBytes('Exif\0\0', createCameraTiff())),
    ],
    [
      'a raw APP1 profile',
      createRawProfileChunk('APP1', joinBytes('Exif\0\0', createCameraTiff())),
    ],
    [
      'a raw XMP profile',
      createRawProfileChunk('xmp', createXmp('<app:Make>Canon</app:Make>')),
    ],
  ])('can hold the camera in %s after the image data', async (_name, chunk) => {
    const {exif} = await readMetadata(createPng({afterImageData: [chunk]}));
    expect(exif.make).toBe('Canon');
  });

  it.each([2, 3, 100])(
    'can hold text after %i IDAT chunks of one length',
    async count => {
      const afterImageData = [
        ...Array(count).fill(createChunk('IDAT', 'eleven byte')),
        createChunk('tEXt', 'Title\0Paris'),
      ];
      const {exif} = await readMetadata(createPng({afterImageData}));
      expect(exif.allTags['PNG:Title']).toBe('Paris');
    },
  );

  it.each([
    ['a private chunk', {chunks: [createChunk('prVt', 'data')]}],
    ['an unknown raw profile', {chunks: [createRawProfileChunk('app12', [1])]}],
    [
      'text that is not a zlib stream',
      {chunks: [createChunk('zTXt', 'Title\0\0damaged')]},
    ],
    [
      'text that inflates to 10 MB',
      {
        chunks: [
          createChunk(
            'zTXt',
            'Title\0\0',
            zlibSync(new Uint8Array(1e7).fill(32)),
          ),
        ],
      },
    ],
    [
      'maker notes in a raw profile',
      {
        chunks: [
          createRawProfileChunk(
            'exif',
            joinBytes(
              'Exif\0\0',
              createTiff({image: {Orientation: 1}, exif: {MakerNote: 'Nikon'}}),
            ),
          ),
        ],
      },
    ],
    ['bytes after IEND', {trailer: 'the uncropped image'}],
  ])('with %s has unreadable data', async (_name, options) => {
    const {exif} = await readMetadata(createPng(options));
    expect(exif.disclosures).toEqual(['unreadableData']);
  });
});
