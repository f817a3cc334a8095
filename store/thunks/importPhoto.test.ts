import sum from 'lodash/sum';
import {AppError} from '../../services/AppError';
import {doesPathExist, readFileBytesSync} from '../../test/file-store-fake';
import {decodePixels, encodeJpeg, encodePng} from '../../test/fixtures/images';
import {createRedBlueHalves} from '../../test/fixtures/pixels';
import {
  createPickedPhoto,
  launchStore,
  listRecordData,
  rejectCalls,
} from '../../test/launch-store';
import {selectStoredByteCount} from '../history';
import {selectImportFailure, selectPendingImport} from '../imports';

const JPEG_BYTES = encodeJpeg(createRedBlueHalves());

let app;
beforeEach(async () => {
  app = await launchStore();
});

it('stores a summary, a report and three files', async () => {
  const id = await app.analyzePhoto();

  expect(app.listStoredData()).toEqual(listRecordData(id));
});

it('keeps the bytes of the original', async () => {
  const id = await app.analyzePhoto(createPickedPhoto(JPEG_BYTES));

  expect(readFileBytesSync(app.getAnalysis(id).originalUri)).toEqual(
    JPEG_BYTES,
  );
});

it.each([
  ['analysisCopyUri', 2048],
  ['thumbnailUri', 256],
])('scales %s to %i px', async (field, expectedWidth) => {
  const bytes = encodeJpeg(createRedBlueHalves(2560, 20));

  const id = await app.analyzePhoto(createPickedPhoto(bytes));

  const {width} = decodePixels(readFileBytesSync(app.getAnalysis(id)[field]));
  expect(width).toBe(expectedWidth);
});

it('makes a PNG analysis copy of a PNG', async () => {
  const id = await app.analyzePhoto(
    createPickedPhoto(encodePng(createRedBlueHalves())),
  );

  const bytes = readFileBytesSync(app.getAnalysis(id).analysisCopyUri);
  expect(String.fromCharCode(...bytes.subarray(1, 4))).toBe('PNG');
});

it('records that the picker may have hidden the location', async () => {
  const id = await app.analyzePhoto({
    ...createPickedPhoto(),
    mayHideLocation: true,
  });

  expect(app.getAnalysis(id).mayHideLocation).toBe(true);
});

it('counts the three files as storage used', async () => {
  const id = await app.analyzePhoto();

  const {originalUri, analysisCopyUri, thumbnailUri} = app.getAnalysis(id);
  const fileSizes = [originalUri, analysisCopyUri, thumbnailUri].map(
    uri => readFileBytesSync(uri).length,
  );
  expect(app.selectState(selectStoredByteCount)).toBe(sum(fileSizes));
});

it.each([
  ['an imported', JPEG_BYTES],
  ['a refused', new Uint8Array(0)],
])('removes the temporary file of %s photo', async (_description, bytes) => {
  const photo = createPickedPhoto(bytes);

  await app.analyzePhoto(photo);

  expect(doesPathExist(photo.uri)).toBe(false);
});

it('replaces the pending import with the record in one update', async () => {
  const {analysisId, completion} = app.startImport();
  const observedStates = new Set();
  app.subscribe(() => {
    const isPending = Boolean(app.selectState(selectPendingImport, analysisId));
    const isStored = Boolean(app.getAnalysis(analysisId));
    observedStates.add(`pending: ${isPending}, stored: ${isStored}`);
  });

  await completion;

  expect([...observedStates]).toEqual([
    'pending: true, stored: false',
    'pending: false, stored: true',
  ]);
});

describe('a refused photo', () => {
  const expectRefusal = (id, errorCode) => {
    expect(app.selectState(selectImportFailure)).toEqual({
      errorCode,
      canRetry: false,
    });
    expect(app.selectState(selectPendingImport, id)).toBeUndefined();
    expect(app.listStoredData()).toEqual([]);
  };

  it.each([
    ['emptyFile', new Uint8Array(0)],
    ['unsupportedFormat', new TextEncoder().encode('GIF89a'.padEnd(64))],
    ['truncatedFile', JPEG_BYTES.slice(0, -20)],
  ])('reports %s', async (errorCode, bytes) => {
    const id = await app.analyzePhoto(createPickedPhoto(bytes));

    expectRefusal(id, errorCode);
  });

  it('reports the code of a failed decode', async () => {
    rejectCalls(
      app.services.analyzer,
      'downscale',
      new AppError('damagedFile', 'Bad scan'),
    );

    const id = await app.analyzePhoto();

    expectRefusal(id, 'damagedFile');
  });

  it('reports storageFailed if the record cannot be written', async () => {
    rejectCalls(app.services.keyValueStore, 'setItem');

    const id = await app.analyzePhoto();

    expectRefusal(id, 'storageFailed');
  });

  it('reports lowStorage for a file that a full disk truncated', async () => {
    app.services.fileStore.getFreeByteCount = async () => 0;

    const id = await app.analyzePhoto(
      createPickedPhoto(JPEG_BYTES.slice(0, -20)),
    );

    expectRefusal(id, 'lowStorage');
  });
});

it.each([
  [19_999_999, {errorCode: 'lowStorage', canRetry: false}],
  [20_000_000, null],
])(
  'with %i bytes free beyond the file size, the failure is %j',
  async (spareByteCount, expected) => {
    app.services.fileStore.getFreeByteCount = async () =>
      JPEG_BYTES.length + spareByteCount;

    await app.analyzePhoto(createPickedPhoto(JPEG_BYTES));

    expect(app.selectState(selectImportFailure)).toEqual(expected);
  },
);
