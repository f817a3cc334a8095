import {IDENTITY_MATRIX} from '../../filters/colorMatrix';
import {getFilterMatrix} from '../../filters/filterMatrix';
import {AppError} from '../../services/AppError';
import {
  createFileStoreFake,
  listFilePaths,
  readFileBytesSync,
  writeTemporaryFile,
} from '../../test/file-store-fake';
import {
  createChunk,
  createJpeg,
  createPng,
  toLatin1,
} from '../../test/fixtures/containers';
import {createExifItem, createHeic} from '../../test/fixtures/heic';
import {
  createCameraJpeg,
  createCameraTiff,
  createExifSegment,
  createTiff,
  createXmpSegment,
} from '../../test/fixtures/metadata';
import {readMetadata} from '../../test/read-metadata';
import {writeExportImage} from './writeExportImage';

const CAPTURE_OPTIONS = {
  position: {latitude: 48.5, longitude: -2.25},
  orientation: 6,
};
const TIFF = createCameraTiff(CAPTURE_OPTIONS);
const SOURCE = createCameraJpeg(CAPTURE_OPTIONS);
const MONO_MATRIX = getFilterMatrix('mono');

// The output of an encoder that copies the source's metadata.
const RENDERED_FILES = {
  jpeg: createJpeg({
    segments: [
      createExifSegment(TIFF),
      createXmpSegment('<app:City>Paris</app:City>'),
    ],
  }),
  png: createPng({
    chunks: [createChunk('eXIf', TIFF), createChunk('tEXt', 'City\0Paris')],
  }),
};

const createServices = () => {
  const fileStore = createFileStoreFake();
  const renderImage = jest.fn((_sourceUri, _matrix, {uri, format}) =>
    fileStore.writeBytes(uri, RENDERED_FILES[format]),
  );
  return {fileStore, imageRenderer: {renderImage}};
};

const exportImage = async ({
  services = createServices(),
  source = SOURCE,
  format = 'jpeg',
  colorMatrix = null,
  metadataPolicy = 'stripLocation',
}) => {
  const uri = `${services.fileStore.cacheDirectoryUri}/image`;
  await writeExportImage(services, {
    sourceUri: writeTemporaryFile(source),
    output: {uri, format},
    colorMatrix,
    metadataPolicy,
  });
  return readFileBytesSync(uri);
};

const readExportedMetadata = async options =>
  readMetadata(await exportImage(options));

describe.each([
  ['an unfiltered JPEG', {}, 6],
  ['an unfiltered PNG', {source: RENDERED_FILES.png, format: 'png'}, 6],
  ['a filtered JPEG', {colorMatrix: MONO_MATRIX}, 1],
  ['a JPEG as PNG', {format: 'png'}, 1],
  ['a HEIC as JPEG', {source: createHeic({items: [createExifItem(TIFF)]})}, 1],
])('exporting %s', (_name, options, expectedOrientation) => {
  it('keeps the camera and the position under keep', async () => {
    const {exif} = await readExportedMetadata({
      ...options,
      metadataPolicy: 'keep',
    });
    expect(exif).toMatchObject({
      make: 'Canon',
      latitude: 48.5,
      longitude: -2.25,
    });
  });

  it('discloses only the date and the camera under stripLocation', async () => {
    const {exif} = await readExportedMetadata(options);
    expect(exif.disclosures).toEqual(['date', 'camera']);
  });

  it('discloses nothing under stripAll', async () => {
    const {exif} = await readExportedMetadata({
      ...options,
      metadataPolicy: 'stripAll',
    });
    expect(exif).toMatchObject({disclosures: [], fNumber: null});
  });

  it(`writes orientation ${expectedOrientation}`, async () => {
    const {imageInfo} = await readExportedMetadata({
      ...options,
      metadataPolicy: 'stripAll',
    });
    expect(imageInfo.orientation).toBe(expectedOrientation);
  });

  it('leaves only the output file', async () => {
    const services = createServices();
    await exportImage({...options, services});
    expect(listFilePaths(services.fileStore.cacheDirectoryUri)).toEqual([
      'image',
    ]);
  });
});

describe('writeExportImage', () => {
  it.each([
    ['no filter', null],
    ['a filter at intensity 0', [...IDENTITY_MATRIX]],
  ])('copies the bytes under keep with %s', async (_name, colorMatrix) => {
    expect(await exportImage({colorMatrix, metadataPolicy: 'keep'})).toEqual(
      SOURCE,
    );
  });

  it('passes the color matrix to the renderer', async () => {
    const services = createServices();
    await exportImage({services, colorMatrix: MONO_MATRIX});
    expect(services.imageRenderer.renderImage.mock.calls[0][1]).toEqual(
      MONO_MATRIX,
    );
  });

  it('drops what the encoder copied, even under keep', async () => {
    const bytes = await exportImage({
      colorMatrix: MONO_MATRIX,
      metadataPolicy: 'keep',
    });
    expect(toLatin1(bytes)).not.toContain('Paris');
  });

  it.each([
    ['Adobe RGB', null],
    ['sRGB', MONO_MATRIX],
  ])(
    'declares %s for a source that is Adobe RGB by EXIF alone',
    async (expected, colorMatrix) => {
      const tiff = createTiff({
        exif: {ColorSpace: 65535},
        interop: {InteroperabilityIndex: 'R03'},
      });
      const source = createJpeg({segments: [createExifSegment(tiff)]});
      const {imageInfo} = await readExportedMetadata({
        source,
        colorMatrix,
        metadataPolicy: 'stripAll',
      });
      expect(imageInfo.colorSpace).toBe(expected);
    },
  );

  it('refuses rendered output that is truncated', async () => {
    const services = createServices();
    services.imageRenderer.renderImage = (_sourceUri, _matrix, {uri}) =>
      services.fileStore.writeBytes(uri, SOURCE.subarray(0, -10));
    await expect(
      exportImage({services, colorMatrix: MONO_MATRIX}),
    ).rejects.toMatchObject({code: 'truncatedFile'});
  });

  it.each([
    ['imageRenderer', 'renderImage', MONO_MATRIX],
    ['fileStore', 'appendBytes', MONO_MATRIX],
    ['fileStore', 'appendFileRange', MONO_MATRIX],
    ['fileStore', 'copyFile', null],
  ])(
    'leaves no file when %s.%s writes and then fails',
    async (serviceName, methodName, colorMatrix) => {
      const services = createServices();
      const writeFile = services[serviceName][methodName];
      services[serviceName][methodName] = async (...parameters) => {
        await writeFile(...parameters);
        throw new AppError('lowStorage', 'ENOSPC');
      };
      await expect(
        exportImage({services, colorMatrix, metadataPolicy: 'keep'}),
      ).rejects.toMatchObject({code: 'lowStorage'});
      expect(listFilePaths(services.fileStore.cacheDirectoryUri)).toEqual([]);
    },
  );
});
