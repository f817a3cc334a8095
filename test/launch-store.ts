import {createStore} from '../store/createStore';
import {selectAnalyses, selectAnalysis} from '../store/history';
import {selectReport} from '../store/reports';
import {importPhoto} from '../store/thunks/importPhoto';
import {launchApp} from '../store/thunks/launchApp';
import {openReport} from '../store/thunks/openReport';
import {listFilePaths, writeTemporaryFile} from './file-store-fake';
import {createCameraJpeg} from './fixtures/metadata';
import {createRedBlueHalves} from './fixtures/pixels';
import {createServicesFake} from './services-fake';

// Taken at import, so that polling also works under fake timers.
const {setTimeout: setRealTimeout} = global;
const MAX_POLL_COUNT = 10_000;

export const waitForCondition = async isMet => {
  for (let pollCount = 0; !isMet(); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`Condition not met after ${pollCount} polls: ${isMet}`);
    }
    await new Promise(resolve => setRealTimeout(resolve, 1));
  }
};

/** A PickedPhoto in a temporary file; by default a 16×12 JPEG with EXIF. */
export const createPickedPhoto = (
  bytes = createCameraJpeg({pixels: createRedBlueHalves(16, 12)}),
) => ({uri: writeTemporaryFile(bytes), mayHideLocation: false});

/** Launches the app without its screens, and returns shorthands for tests. */
export const launchStore = async (services = createServicesFake()) => {
  const {dispatch, getState, subscribe} = createStore(services);
  const {fileStore, keyValueStore} = services;
  await dispatch(launchApp());

  const app = {
    services,
    dispatch,
    subscribe,
    selectState: (selector, ...args) => selector(getState(), ...args),
    getAnalysis: id => selectAnalysis(getState(), id),
    getAnalysisIds: () => selectAnalyses(getState()).map(({id}) => id),
    flushSettings: () =>
      dispatch((_dispatch, _getState, context) => context.flushSettings()),
    startImport: (photo = createPickedPhoto(), source = 'library') =>
      dispatch(importPhoto(photo, source)),
    analyzePhoto: async (photo, source) => {
      const {analysisId, completion} = app.startImport(photo, source);
      await completion;
      return analysisId;
    },
    loadReport: async id => {
      await dispatch(openReport(id));
      return selectReport(getState(), id);
    },
    /** Waits until exactly the given number of steps of id are running. */
    waitForRunningSteps: (id, expectedCount) =>
      waitForCondition(() => {
        const statuses = Object.values(app.getAnalysis(id)?.stepStatus ?? {});
        const runningCount = statuses.filter(
          status => status === 'running',
        ).length;
        return statuses.length > 0 && runningCount === expectedCount;
      }),
    /** Lists the record keys, the documents and the cached files. */
    listStoredData: () => [
      ...[...keyValueStore.entries.keys()]
        .filter(key => key !== 'persist:settings')
        .sort(),
      ...listFilePaths(fileStore.documentDirectoryUri),
      ...listFilePaths(fileStore.cacheDirectoryUri),
    ],
    /** Starts a new process on the same storage. prepareServices runs first. */
    relaunchApp: (prepareServices = () => {}) => {
      const nextServices = createServicesFake({fileStore, keyValueStore});
      prepareServices(nextServices);
      return launchStore(nextServices);
    },
  };
  await app.flushSettings();
  return app;
};

/** Launches, and imports a photo whose text step hangs after the others end. */
export const launchWithHangingText = async () => {
  const app = await launchStore();
  app.services.analyzer.setBehavior('text', 'hang');
  const {analysisId: id, completion} = app.startImport();
  await app.waitForRunningSteps(id, 1);
  const finishText = () => {
    app.services.analyzer.releaseCalls('text');
    return completion;
  };
  return {app, id, completion, finishText};
};

/** What listStoredData returns for one whole record of a JPEG. */
export const listRecordData = id => [
  `report:${id}`,
  `summary:${id}`,
  `analyses/${id}/analysis.jpg`,
  `analyses/${id}/original.jpg`,
  `analyses/${id}/thumbnail.jpg`,
];

/** Makes every call of a service's method reject, until the spy is restored. */
export const rejectCalls = (
  service,
  methodName,
  error = new Error('I/O error'),
) => jest.spyOn(service, methodName).mockRejectedValue(error);
