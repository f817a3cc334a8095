import {
  configureStandIns,
  getScreen,
  importPhoto,
  pickPhoto,
  pressButton,
} from '../preview/actions.mjs';
import {
  openCamera,
  openTab,
  pressRole,
  scrollBy,
  setFaults,
  waitForText,
} from './actions.mjs';
import {createPageLines} from './results.mjs';

export const captureMainScreens = async ({page, captureState, photos}) => {
  await waitForText(page, 'Analyze your first photo');
  await captureState('home-empty');

  await openCamera(page, photos.main);
  await captureState('camera-ready');
  await pressButton(page, 'Close');

  await setFaults(page, {
    'analyzer.detectObjects': {hangs: true},
    'analyzer.recognizeText': {hangs: true},
  });
  await pickPhoto(page, photos.main);
  await waitForText(page, '4 of 6');
  await captureState('analyzing-running');
  await setFaults(page, {});
  await getScreen(page, 'Report').waitFor();

  for (const tab of ['Info', 'Objects', 'Color', 'Quality', 'Metadata']) {
    await openTab(page, tab);
    await captureState(`report-${tab.toLowerCase()}`);
  }
  for (const tab of ['Color', 'Quality', 'Metadata']) {
    await openTab(page, tab);
    await scrollBy(page, 300);
    await captureState(`report-${tab.toLowerCase()}-scrolled`);
  }

  await pressButton(page, 'Filters');
  await pressRole(page, 'radio', 'Mono');
  await captureState('filters-selected');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Export');
  await captureState('export-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await captureState('report-delete-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await configureStandIns(page, {
    textLines: createPageLines(1),
    detections: {
      scene: [{identifier: 'document', confidence: 0.9}],
      regions: [],
    },
  });
  await importPhoto(page, photos.shortPage);
  await openTab(page, 'Text');
  await pressButton(page, /^The first ferry/);
  await captureState('report-text');
  await pressButton(page, 'Back');
  await captureState('home-list');

  await pressButton(page, 'Settings');
  await captureState('settings-default');
};
