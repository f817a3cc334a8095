import {selectExportJob} from '../../store/exportJob';
import {selectImportFailure} from '../../store/imports';
import {cancelAnalysis} from '../../store/thunks/cancelAnalysis';
import {deleteAnalysis} from '../../store/thunks/deleteAnalysis';
import {doesPathExist} from '../file-store-fake';
import {createPickedPhoto, launchStore} from '../launch-store';
import {createServicesFake} from '../services-fake';
import {shareRecord} from './fault-scenarios';
import {interceptStorage} from './intercept-storage';

const startExport = async (app, photo) => {
  const analysisId = await app.analyzePhoto(photo);
  return {analysisId, completion: shareRecord(app, analysisId)};
};

/** Dispatches the removal as the work starts its storage operation removalIndex. */
const runWithRemoval = async (startWork, createRemoval, removalIndex) => {
  let work;
  let removal;
  let operationCount = 0;
  const app = await launchStore(
    interceptStorage(createServicesFake(), ({runOperation}) => {
      if (work && operationCount++ === removalIndex) {
        removal = app.dispatch(createRemoval(work.analysisId));
      }
      return runOperation();
    }),
  );
  const photo = createPickedPhoto();
  work = await startWork(app, photo);
  await work.completion;
  await removal;
  return {app, photo, operationCount};
};

it.each([
  [
    'Cancel during a library import',
    (app, photo) => app.startImport(photo),
    cancelAnalysis,
  ],
  [
    'Cancel during a camera import',
    (app, photo) => app.startImport(photo, 'camera'),
    cancelAnalysis,
  ],
  ['Delete during an export', startExport, deleteAnalysis],
])(
  '%s leaves nothing, whichever storage operation is in progress',
  async (_description, startWork, createRemoval) => {
    const {operationCount} = await runWithRemoval(
      startWork,
      createRemoval,
      Infinity,
    );
    expect.hasAssertions();

    for (let index = 0; index < operationCount; index++) {
      const {app, photo} = await runWithRemoval(
        startWork,
        createRemoval,
        index,
      );

      expect({
        index,
        ids: app.getAnalysisIds(),
        storedData: app.listStoredData(),
        hasTemporaryFile: doesPathExist(photo.uri),
        importFailure: app.selectState(selectImportFailure),
        exportJob: app.selectState(selectExportJob),
      }).toEqual({
        index,
        ids: [],
        storedData: [],
        hasTemporaryFile: false,
        importFailure: null,
        exportJob: null,
      });
    }
  },
);
