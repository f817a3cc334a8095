import {launchStore} from '../../test/launch-store';
import {retryStep} from './retryStep';

let app;
let analyzer;
let id;
beforeEach(async () => {
  app = await launchStore();
  analyzer = app.services.analyzer;
  analyzer.detectObjects.mockRejectedValueOnce(new Error('No model'));
  analyzer.recognizeText.mockRejectedValueOnce(new Error('No model'));
  id = await app.analyzePhoto();
});

const retrySteps = steps =>
  Promise.all(steps.map(step => app.dispatch(retryStep(id, step))));

it('shows the step and the analysis as running at once', async () => {
  const retry = retrySteps(['objects']);

  expect(app.getAnalysis(id)).toMatchObject({
    status: 'running',
    stepStatus: {objects: 'running'},
  });
  await retry;
});

it('runs only the given step', async () => {
  await retrySteps(['objects']);

  expect(app.getAnalysis(id)).toMatchObject({
    status: 'partial',
    stepStatus: {objects: 'done', text: 'failed'},
  });
  expect(analyzer.readExif).toHaveBeenCalledTimes(1);
});

it('stores both results of two retries at once', async () => {
  await retrySteps(['objects', 'text']);

  const nextApp = await app.relaunchApp();
  expect(nextApp.getAnalysis(id).status).toBe('complete');
  expect(Object.values(await nextApp.loadReport(id))).not.toContain(null);
});

it('runs a step once for two calls at once', async () => {
  analyzer.recognizeText.mockClear();

  await retrySteps(['text', 'text']);

  expect(analyzer.recognizeText).toHaveBeenCalledTimes(1);
});

it('marks a step that fails again as failed', async () => {
  analyzer.setBehavior('text', 'throw');

  await retrySteps(['text']);

  expect(app.getAnalysis(id).stepStatus.text).toBe('failed');
});
