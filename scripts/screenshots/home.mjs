import {
  configureStandIns,
  importPhoto,
  pickPhoto,
  pressButton,
} from '../preview/actions.mjs';
import {enterHistoryLimit, setFaults, waitForText} from './actions.mjs';
import {createFile} from './photos.mjs';

const HISTORY_LIMIT = 10;

const relaunchApp = async (page, faults, expectedText) => {
  await setFaults(page, faults);
  await page.reload();
  await waitForText(page, expectedText);
};

const captureImportFailures = async ({page, captureState, photos}) => {
  await configureStandIns(page, {permissions: {photoLibrary: 'blocked'}});
  await pressButton(page, 'Photo library');
  await captureState('home-library-denied');
  await pressButton(page, 'Not now');
  await configureStandIns(page, {permissions: {}});

  await pickPhoto(page, createFile(Buffer.from('This is not an image file.')));
  await captureState('home-file-refused');
  await pressButton(page, 'OK');

  await configureStandIns(page, {freeByteCount: 0});
  await pickPhoto(page, photos.main);
  await captureState('home-low-storage');
  await pressButton(page, 'OK');
  await configureStandIns(page, {freeByteCount: undefined});
};

const captureRows = async ({page, captureState, photos}) => {
  await importPhoto(page, photos.main);
  await pressButton(page, 'Back');
  await page.mouse.move(300, 180);
  await page.mouse.down();
  await page.mouse.move(150, 180, {steps: 8});
  await page.mouse.up();
  await captureState('home-row-swiped');
  await pressButton(page, 'Delete');
  await captureState('home-delete-confirmation');
  await pressButton(page, 'Cancel');

  // The first relaunch resumes the analysis, and the second marks it partial.
  const hangingText = {'analyzer.recognizeText': {hangs: true}};
  await setFaults(page, hangingText);
  await pickPhoto(page, photos.portrait);
  await waitForText(page, '5 of 6');
  await relaunchApp(page, hangingText, 'Analyzing');
  await captureState('home-running-row');
  await relaunchApp(page, hangingText, 'Partly analyzed');
  await captureState('home-partial-row');

  await page.evaluate(() =>
    window.services.keyValueStore.setItem('summary:damaged', '{'),
  );
  await relaunchApp(page, {}, 'Unreadable analysis');
  await captureState('home-unreadable-row');
};

const captureLimitWarning = async ({page, captureState, photos}) => {
  await pressButton(page, 'Settings');
  await pressButton(page, /^History limit/);
  await enterHistoryLimit(page, HISTORY_LIMIT);
  await pressButton(page, 'Back');
  // captureRows has left two records.
  for (let recordCount = 2; recordCount <= HISTORY_LIMIT; recordCount++) {
    await importPhoto(page, photos.blankGps);
    await pressButton(page, 'Back');
  }
  await captureState('home-history-limit-warning');
};

export const captureHomeStates = async context => {
  const {page, captureState} = context;
  await captureImportFailures(context);
  await captureRows(context);
  await captureLimitWarning(context);

  await relaunchApp(
    page,
    {'keyValueStore.getAllKeys': {hangs: true}},
    'Loading your history',
  );
  await captureState('home-loading');
  await relaunchApp(
    page,
    {'keyValueStore.getAllKeys': {errorCode: 'storageFailed'}},
    'Try again',
  );
  await captureState('home-history-failed-to-load');
};
