import {Skia} from '@shopify/react-native-skia';
import {STEPS} from '../../analysis/types';
import {changeAppState} from '../../test/app-state';
import {
  launchStore,
  launchWithHangingText,
  rejectCalls,
} from '../../test/launch-store';
import {SEEDED_REPORT} from '../../test/seed-storage';
import {createStepStatuses} from '../analysisChanges';
import {selectReport} from '../reports';

const ALL_DONE = createStepStatuses(STEPS, 'done');

afterEach(() => {
  changeAppState('active');
  jest.useRealTimers();
});

describe('with working storage', () => {
  let app;
  beforeEach(async () => {
    app = await launchStore();
  });

  it('completes six steps and summarizes them', async () => {
    const id = await app.analyzePhoto();

    expect(app.getAnalysis(id)).toMatchObject({
      status: 'complete',
      stepStatus: ALL_DONE,
      topLabel: 'Dog',
      sharpnessGrade: 'fair',
    });
  });

  it('stores the result of every step', async () => {
    const id = await app.analyzePhoto();

    expect(await app.loadReport(id)).toMatchObject({
      imageInfo: {width: 16, height: 12},
      detections: [{label: 'Dog'}, {label: 'Outdoor'}, {label: 'Water body'}],
      textBlocks: [{text: 'Harbour Museum'}, {text: 'Open daily from 9 to 5'}],
      swatches: expect.arrayContaining([expect.objectContaining({rank: 2})]),
      histogram: {isFiltered: false},
      quality: {clippedHighlightsPct: 0},
      exif: {model: 'Canon EOS R6'},
    });
  });

  it('keeps no report in memory that no screen has open', async () => {
    const id = await app.analyzePhoto();

    expect(app.selectState(selectReport, id)).toBeUndefined();
  });

  it('reads the metadata of the original once for Info and Metadata', async () => {
    const id = await app.analyzePhoto();

    expect(app.services.analyzer.readExif.mock.calls).toEqual([
      [app.getAnalysis(id).originalUri],
    ]);
  });

  it('decodes the analysis copy once for Color and Quality', async () => {
    const fromUri = jest.spyOn(Skia.Data, 'fromURI');

    const id = await app.analyzePhoto();

    expect(fromUri.mock.calls).toEqual([[app.getAnalysis(id).analysisCopyUri]]);
  });

  it.each([
    ['objects', {objects: 'failed'}],
    ['text', {text: 'failed'}],
    ['metadata', {info: 'failed', metadata: 'failed'}],
  ])(
    'finishes the other steps when the %s call throws',
    async (step, failures) => {
      app.services.analyzer.setBehavior(step, 'throw');

      const id = await app.analyzePhoto();

      expect(app.getAnalysis(id)).toMatchObject({
        status: 'partial',
        stepStatus: {...ALL_DONE, ...failures},
      });
    },
  );

  it('fails only the step whose result JSON cannot hold', async () => {
    const {exif, imageInfo} = SEEDED_REPORT;
    app.services.analyzer.readExif.mockResolvedValue({
      exif,
      imageInfo: {...imageInfo, megapixels: NaN},
    });

    const id = await app.analyzePhoto();

    expect(app.getAnalysis(id).stepStatus).toEqual({
      ...ALL_DONE,
      info: 'failed',
    });
  });

  it('runs a step that failed in the background again on return', async () => {
    changeAppState('background');
    app.services.analyzer.recognizeText.mockRejectedValueOnce(
      new Error('No GPU'),
    );
    const {analysisId, completion} = app.startImport();
    await app.waitForRunningSteps(analysisId, 1);

    changeAppState('active');
    await completion;

    expect(app.getAnalysis(analysisId).status).toBe('complete');
  });
});

it.each(['getItem', 'setItem'])(
  'fails a step whose save fails in %s',
  async methodName => {
    const {app, id, finishText} = await launchWithHangingText();
    rejectCalls(app.services.keyValueStore, methodName);

    await finishText();

    expect(app.getAnalysis(id)).toMatchObject({
      status: 'partial',
      stepStatus: {text: 'failed'},
    });
  },
);

describe('the timeout', () => {
  beforeEach(() => {
    // The pixel loops yield through setTimeout.
    jest.useFakeTimers({
      doNotFake: ['setTimeout', 'nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });

  it.each([
    [59_999, 'running'],
    [60_000, 'failed'],
  ])(
    'after %i ms in the foreground, leaves a step %s',
    async (elapsedMs, expected) => {
      const {app, id} = await launchWithHangingText();

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(app.getAnalysis(id).stepStatus.text).toBe(expected);
    },
  );

  it('does not count time in the background', async () => {
    const {app, id} = await launchWithHangingText();
    changeAppState('background');
    await jest.advanceTimersByTimeAsync(120_000);
    changeAppState('active');

    await jest.advanceTimersByTimeAsync(59_000);

    expect(app.getAnalysis(id).stepStatus.text).toBe('running');
    expect(app.services.analyzer.recognizeText).toHaveBeenCalledTimes(1);
  });

  it('ignores a result that arrives after it', async () => {
    const {app, id, finishText} = await launchWithHangingText();
    await jest.advanceTimersByTimeAsync(60_000);

    await finishText();

    expect((await app.loadReport(id)).textBlocks).toBeNull();
  });
});
