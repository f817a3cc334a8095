import {applyFilter} from '../../store/thunks/applyFilter';
import {confirmEviction} from '../../store/thunks/confirmEviction';
import {deleteAnalysis} from '../../store/thunks/deleteAnalysis';
import {exportAnalysis} from '../../store/thunks/exportAnalysis';
import {doesPathExist} from '../file-store-fake';
import {createPickedPhoto} from '../launch-store';

const EXPORT_OPTIONS = {
  imageFormat: 'png',
  applyFilter: true,
  stripGps: true,
  reportFormat: 'both',
};

export const shareRecord = (app, analysisId) =>
  app.dispatch(
    exportAnalysis({analysisId, options: EXPORT_OPTIONS, destination: 'share'}),
  );

const analyzeCapture = async app => {
  const photo = createPickedPhoto();
  await app.analyzePhoto(photo, 'camera');
  return photo;
};

/** Once the app has taken over the camera's file, it yields exactly one record. */
const expectCaptureKept = (app, photo) => {
  if (!doesPathExist(photo.uri)) {
    expect(app.getAnalysisIds()).toHaveLength(3);
  }
};

/**
 * Each scenario starts from recordCount seeded records and a limit of 10. It
 * may remove removableId, and must keep every other record.
 */
export const FAULT_SCENARIOS = [
  {name: 'library import and analysis', runScenario: app => app.analyzePhoto()},
  {
    name: 'camera import and analysis',
    runScenario: analyzeCapture,
    expectOutcome: expectCaptureKept,
  },
  {
    name: 'Apply',
    runScenario: app =>
      app.dispatch(applyFilter('record-1', {filterId: 'noir', intensity: 40})),
  },
  {name: 'export', runScenario: app => shareRecord(app, 'record-1')},
  {
    name: 'delete',
    removableId: 'record-1',
    runScenario: app => app.dispatch(deleteAnalysis('record-1')),
  },
  {
    name: 'eviction',
    recordCount: 11,
    removableId: 'record-1',
    runScenario: app => app.dispatch(confirmEviction()),
  },
].map(scenario => ({recordCount: 2, ...scenario}));
