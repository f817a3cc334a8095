import sum from 'lodash/sum';
import times from 'lodash/times';
import without from 'lodash/without';
import {selectAnalyses, selectUnreadableRecords} from '../../store/history';
import {selectSettings} from '../../store/settings';
import {retryImport} from '../../store/thunks/retryImport';
import {readFileBytesSync} from '../file-store-fake';
import {launchStore, listRecordData} from '../launch-store';
import {
  createServicesWithHistory,
  SEEDED_REPORT,
  seedSettings,
} from '../seed-storage';
import {FAULT_SCENARIOS} from './fault-scenarios';
import {interceptStorage} from './intercept-storage';

const throwFault = () => {
  throw new Error('Injected fault');
};

const FAULTS = {
  fails: ({index, runOperation}, faultIndex) =>
    index === faultIndex ? throwFault() : runOperation(),
  'takes effect and then fails': ({index, runOperation}, faultIndex) =>
    index === faultIndex ? runOperation().then(throwFault) : runOperation(),
  // Storage can't tell a stopped process from one whose calls have no effect.
  'is the last before the app stops': ({index, runOperation}, faultIndex) =>
    index > faultIndex ? throwFault() : runOperation(),
};

const STEP_RESULT_FIELDS = {
  info: 'imageInfo',
  objects: 'detections',
  text: 'textBlocks',
  color: 'swatches',
  quality: 'quality',
  metadata: 'exif',
};

const expectWholeRecord = async (app, id) => {
  const {
    analysisCopyUri,
    originalUri,
    stepStatus,
    storedByteCount,
    thumbnailUri,
  } = app.getAnalysis(id);
  const files = [originalUri, analysisCopyUri, thumbnailUri].map(
    readFileBytesSync,
  );
  expect(sum(files.map(bytes => bytes.length))).toBe(storedByteCount);

  const report = await app.loadReport(id);
  for (const [step, field] of Object.entries(STEP_RESULT_FIELDS)) {
    expect(stepStatus[step]).toBe(report[field] ? 'done' : 'failed');
  }
};

const expectRecovery = async (app, {recordCount, removableId}) => {
  await app.dispatch(retryImport())?.completion;
  const ids = app.getAnalysisIds();
  for (const id of ids) {
    await app.waitForRunningSteps(id, 0);
    await expectWholeRecord(app, id);
  }
  const seededIds = times(recordCount, index => `record-${index + 1}`);
  for (const id of without(seededIds, removableId)) {
    expect(await app.loadReport(id)).toEqual(SEEDED_REPORT);
  }
  expect(app.listStoredData().sort()).toEqual(
    ids.flatMap(listRecordData).sort(),
  );
  expect(app.selectState(selectUnreadableRecords)).toEqual([]);
  expect(app.selectState(selectSettings).historyLimit).toBe(10);
};

/** Launches, runs scenario and relaunches. Returns the number of operations. */
const runWithFault = async (scenario, injectFault, faultIndex) => {
  const services = await createServicesWithHistory(scenario.recordCount);
  seedSettings(services, {historyLimit: 10});
  const operationNames = [];
  const faultyServices = interceptStorage(services, operation => {
    operationNames.push(operation.name);
    return injectFault(operation, faultIndex);
  });

  try {
    const app = await launchStore(faultyServices);
    const result = await scenario.runScenario(app);
    const statuses = app.selectState(selectAnalyses).map(({status}) => status);
    expect(statuses).not.toContain('running');
    const nextApp = await launchStore(services);
    await expectRecovery(nextApp, scenario);
    scenario.expectOutcome?.(nextApp, result);
  } catch (error) {
    throw new Error(`Operation ${faultIndex} (${operationNames[faultIndex]})`, {
      cause: error,
    });
  }
  return operationNames.length;
};

describe.each(Object.entries(FAULTS))(
  'when each storage operation in turn %s',
  (_description, injectFault) => {
    it.each(FAULT_SCENARIOS)('recovers from $name', async scenario => {
      const operationCount = await runWithFault(
        scenario,
        injectFault,
        Infinity,
      );

      for (let faultIndex = 0; faultIndex < operationCount; faultIndex++) {
        await runWithFault(scenario, injectFault, faultIndex);
      }
    });
  },
);
