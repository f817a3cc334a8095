import path from 'node:path';
import {doesPathExist} from '../../test/file-store-fake';
import {
  createPickedPhoto,
  launchStore,
  launchWithHangingText,
  waitForCondition,
} from '../../test/launch-store';
import {selectImportFailure, selectPendingImport} from '../imports';
import {cancelAnalysis} from './cancelAnalysis';

describe('during a step', () => {
  it('ends the analysis without waiting for the step', async () => {
    const {app, id, completion} = await launchWithHangingText();

    await app.dispatch(cancelAnalysis(id));
    await completion;

    expect(app.listStoredData()).toEqual([]);
  });

  it('does not show the analysis as complete if its last save is in progress', async () => {
    const {app, id, finishText} = await launchWithHangingText();
    jest
      .spyOn(app.services.keyValueStore, 'setItem')
      .mockImplementationOnce(async () => {
        app.dispatch(cancelAnalysis(id));
      });
    const statuses = [];
    app.subscribe(() => statuses.push(app.getAnalysis(id)?.status));

    await finishText();

    expect(statuses).not.toContain('complete');
  });

  it('ignores a late result', async () => {
    const {app, id, finishText} = await launchWithHangingText();
    await app.dispatch(cancelAnalysis(id));

    await finishText();

    expect((await app.relaunchApp()).getAnalysisIds()).toEqual([]);
  });
});

describe('during the import', () => {
  let app;
  let photo;
  let startedImport;
  beforeEach(async () => {
    app = await launchStore();
    const {analyzer} = app.services;
    analyzer.setBehavior('downscale', 'hang');
    photo = createPickedPhoto();
    startedImport = app.startImport(photo);
    await waitForCondition(() => analyzer.downscale.mock.calls.length === 1);
    await app.dispatch(cancelAnalysis(startedImport.analysisId));
  });

  it('ends the pending import', () => {
    expect(
      app.selectState(selectPendingImport, startedImport.analysisId),
    ).toBeUndefined();
  });

  it('removes the files without waiting for the native call', () => {
    expect(app.listStoredData()).toEqual([]);
    expect(doesPathExist(photo.uri)).toBe(false);
  });

  it('removes a file that the native call writes afterwards', async () => {
    const {analyzer, fileStore} = app.services;
    const [, , output] = analyzer.downscale.mock.calls[0];
    await fileStore.createDirectory(path.dirname(output.uri));
    await fileStore.writeBytes(output.uri, new Uint8Array(1));

    analyzer.releaseCalls('downscale');
    await startedImport.completion;

    expect(app.listStoredData()).toEqual([]);
  });

  it('reports no failure when the native call rejects afterwards', async () => {
    app.services.analyzer.releaseCalls('downscale');
    await startedImport.completion;

    expect(app.selectState(selectImportFailure)).toBeNull();
  });
});
