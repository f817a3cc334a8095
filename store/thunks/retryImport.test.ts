import {doesPathExist} from '../../test/file-store-fake';
import {
  createPickedPhoto,
  launchStore,
  listRecordData,
  rejectCalls,
  waitForCondition,
} from '../../test/launch-store';
import {selectImportFailure} from '../imports';
import {dismissImportFailure} from './dismissImportFailure';
import {retryImport} from './retryImport';

let app;
beforeEach(async () => {
  app = await launchStore();
});

describe('a camera photo refused for low storage', () => {
  beforeEach(async () => {
    jest
      .spyOn(app.services.fileStore, 'getFreeByteCount')
      .mockResolvedValueOnce(0);
    await app.analyzePhoto(createPickedPhoto(), 'camera');
  });

  it('can be retried', () => {
    expect(app.selectState(selectImportFailure)).toEqual({
      errorCode: 'lowStorage',
      canRetry: true,
    });
  });

  it('becomes a record on retry', async () => {
    const {analysisId, completion} = app.dispatch(retryImport());
    await completion;

    expect(app.listStoredData()).toEqual(listRecordData(analysisId));
    expect(app.selectState(selectImportFailure)).toBeNull();
  });

  it('is removed when the failure is dismissed', async () => {
    await app.dispatch(dismissImportFailure());

    expect(app.listStoredData()).toEqual([]);
  });

  it('is offered again after a later failure is dismissed', async () => {
    await app.analyzePhoto(createPickedPhoto(new Uint8Array(0)));

    await app.dispatch(dismissImportFailure());

    expect(app.selectState(selectImportFailure)).toEqual({
      errorCode: 'lowStorage',
      canRetry: true,
    });
  });

  it('is offered again after a relaunch', async () => {
    const nextApp = await app.relaunchApp();

    expect(nextApp.selectState(selectImportFailure)).toEqual({
      errorCode: 'storageFailed',
      canRetry: true,
    });
  });
});

it('recovers a camera photo whose import the process did not finish', async () => {
  const {analyzer} = app.services;
  analyzer.setBehavior('downscale', 'hang');
  app.startImport(createPickedPhoto(), 'camera');
  await waitForCondition(() => analyzer.downscale.mock.calls.length === 1);
  const nextApp = await app.relaunchApp();

  const {analysisId, completion} = nextApp.dispatch(retryImport());
  await completion;

  expect(nextApp.getAnalysis(analysisId)).toMatchObject({
    source: 'camera',
    status: 'complete',
  });
});

it('keeps the temporary file of a camera photo that cannot be moved', async () => {
  rejectCalls(app.services.fileStore, 'moveFile');
  const photo = createPickedPhoto();

  await app.analyzePhoto(photo, 'camera');

  expect(doesPathExist(photo.uri)).toBe(true);
});

it('offers no retry for an empty camera file', async () => {
  await app.analyzePhoto(createPickedPhoto(new Uint8Array(0)), 'camera');

  expect(app.dispatch(retryImport())).toBeNull();
});
