import {
  launchWithHangingText,
  rejectCalls,
  waitForCondition,
} from '../../test/launch-store';
import {loadHistory} from './loadHistory';

let app;
let id;
beforeEach(async () => {
  ({app, id} = await launchWithHangingText());
});

/** Relaunches into a process that never gets past its first text step. */
const relaunchAndHang = async () => {
  const {services} = await app.relaunchApp(({analyzer}) =>
    analyzer.setBehavior('text', 'hang'),
  );
  await waitForCondition(
    () => services.analyzer.recognizeText.mock.calls.length > 0,
  );
};

const relaunchAndFinish = async prepareServices => {
  const nextApp = await app.relaunchApp(prepareServices);
  await nextApp.waitForRunningSteps(id, 0);
  return nextApp;
};

it('finishes only the unfinished steps at the next launch', async () => {
  const {getAnalysis, services} = await relaunchAndFinish();

  expect(getAnalysis(id).status).toBe('complete');
  expect(services.analyzer.detectObjects).not.toHaveBeenCalled();
  expect(services.analyzer.readExif).not.toHaveBeenCalled();
});

it('marks an analysis partial after its one resume was interrupted', async () => {
  await relaunchAndHang();

  const {getAnalysis, services} = await relaunchAndFinish();

  expect(getAnalysis(id)).toMatchObject({
    status: 'partial',
    stepStatus: {objects: 'done', text: 'failed'},
  });
  expect(services.analyzer.recognizeText).not.toHaveBeenCalled();
});

it('does not resume if the attempt cannot be stored', async () => {
  const {services} = await relaunchAndFinish(({keyValueStore}) =>
    rejectCalls(keyValueStore, 'setItem'),
  );

  expect(services.analyzer.recognizeText).not.toHaveBeenCalled();
});

it("keeps an analysis's resume when another one ends the process", async () => {
  const {analysisId: newerId} = app.startImport();
  await app.waitForRunningSteps(newerId, 1);
  await relaunchAndHang();

  const {getAnalysis} = await relaunchAndFinish();

  expect(getAnalysis(newerId).status).toBe('partial');
  expect(getAnalysis(id).status).toBe('complete');
});

it('does not start a running step again when the history reloads', async () => {
  await app.dispatch(loadHistory());

  await app.loadReport(id);
  expect(app.getAnalysis(id).resumeCount).toBe(0);
});
