import path from 'node:path';
import {AppError} from '../../services/AppError';
import {doesPathExist} from '../../test/file-store-fake';
import {
  launchStore,
  listRecordData,
  rejectCalls,
} from '../../test/launch-store';
import {selectExportJob} from '../exportJob';
import {exportAnalysis} from './exportAnalysis';
import {shareCleanCopy} from './shareCleanCopy';

const OPTIONS = {
  imageFormat: 'png',
  applyFilter: false,
  stripGps: true,
  reportFormat: 'json',
};

let app;
let id;
beforeEach(async () => {
  app = await launchStore();
  id = await app.analyzePhoto();
});

const exportRecord = destination =>
  app.dispatch(exportAnalysis({analysisId: id, options: OPTIONS, destination}));

const getExtensions = files => files.map(({uri}) => path.extname(uri));

it('shares the image and the report without an open report', async () => {
  await exportRecord('share');

  expect(getExtensions(app.services.shareSheet.sharedFiles)).toEqual([
    '.png',
    '.json',
  ]);
});

it('saves only the image to Photos', async () => {
  await exportRecord('photos');

  expect(getExtensions(app.services.photoLibrary.savedPhotos)).toEqual([
    '.png',
  ]);
});

it('reports each stage and then the end', async () => {
  const observedStates = new Set();
  app.subscribe(() => {
    const {state, stage} = app.selectState(selectExportJob);
    observedStates.add(`${state} ${stage}`);
  });

  await exportRecord('share');

  expect([...observedStates]).toEqual([
    'building image',
    'building report',
    'done report',
  ]);
});

it.each([
  ['done', 'shareSheet', 'shareFiles', 'share'],
  ['building', 'photoLibrary', 'savePhoto', 'photos'],
])(
  'has a job that is %s during %s.%s',
  async (expected, serviceName, methodName, destination) => {
    let jobState;
    app.services[serviceName][methodName] = async () => {
      jobState = app.selectState(selectExportJob).state;
    };

    await exportRecord(destination);

    expect(jobState).toBe(expected);
  },
);

it('opens one share sheet for two calls at once', async () => {
  await Promise.all([exportRecord('share'), exportRecord('share')]);

  expect(app.services.shareSheet.shareFiles).toHaveBeenCalledTimes(1);
});

it('renders nothing when storage is low', async () => {
  app.services.fileStore.getFreeByteCount = async () => 1000;

  const errorCode = await exportRecord('share');

  expect(errorCode).toBe('lowStorage');
  expect(app.services.imageRenderer.renderImage).not.toHaveBeenCalled();
});

it.each([
  [
    'outOfMemory',
    'share',
    'imageRenderer',
    'renderImage',
    new AppError('outOfMemory', 'No memory'),
  ],
  [
    'storageFailed',
    'share',
    'keyValueStore',
    'getItem',
    new Error('I/O error'),
  ],
  [
    'shareFailed',
    'share',
    'shareSheet',
    'shareFiles',
    new Error('No activity'),
  ],
  [
    'photosDenied',
    'photos',
    'photoLibrary',
    'savePhoto',
    new AppError('photosDenied', 'Refused'),
  ],
  [
    'saveToPhotosFailed',
    'photos',
    'photoLibrary',
    'savePhoto',
    new Error('No row'),
  ],
])(
  'fails with %s and leaves no file',
  async (errorCode, destination, serviceName, methodName, error) => {
    rejectCalls(app.services[serviceName], methodName, error);

    await exportRecord(destination);

    expect(app.selectState(selectExportJob)).toMatchObject({
      state: 'failed',
      error: errorCode,
    });
    expect(app.listStoredData()).toEqual(listRecordData(id));
  },
);

it("keeps an earlier export's files when a later one fails", async () => {
  await exportRecord('share');
  const [{uri}] = app.services.shareSheet.sharedFiles;
  rejectCalls(app.services.shareSheet, 'shareFiles');

  await exportRecord('share');

  expect(doesPathExist(uri)).toBe(true);
});

it('has its files removed at the next launch', async () => {
  await exportRecord('share');

  await app.relaunchApp();

  expect(app.listStoredData()).toEqual(listRecordData(id));
});

describe('shareCleanCopy', () => {
  it('shares one image without the camera tags', async () => {
    await app.dispatch(shareCleanCopy(id));

    const {sharedFiles} = app.services.shareSheet;
    expect(getExtensions(sharedFiles)).toEqual(['.jpg']);
    expect(Buffer.from(sharedFiles[0].bytes).includes('Canon')).toBe(false);
  });

  it('resolves to lowStorage when storage is low', async () => {
    app.services.fileStore.getFreeByteCount = async () => 1000;

    expect(await app.dispatch(shareCleanCopy(id))).toBe('lowStorage');
  });
});
