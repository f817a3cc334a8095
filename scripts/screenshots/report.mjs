import {
  configureStandIns,
  importPhoto,
  pickPhoto,
  pressButton,
} from '../preview/actions.mjs';
import {openTab, pressRole, setFaults, waitForText} from './actions.mjs';

const FAILURE = {errorCode: 'unknown'};

const captureFailedStep = async ({page, captureState, photos}) => {
  await setFaults(page, {
    'analyzer.detectObjects': FAILURE,
    'analyzer.recognizeText': {hangs: true},
  });
  await pickPhoto(page, photos.main);
  await waitForText(page, '5 of 6');
  await captureState('analyzing-one-step-failed');

  await setFaults(page, {'analyzer.detectObjects': {hangs: true}});
  await openTab(page, 'Objects');
  await captureState('report-failed-step');
  await pressButton(page, 'Retry');
  await captureState('report-retrying');
  await setFaults(page, {});
};

const capturePhotoOverlays = async ({page, captureState}) => {
  await pressButton(page, /, Object,/);
  await captureState('report-boxes-on');

  await openTab(page, 'Quality');
  await pressRole(page, 'radio', 'Focus');
  await captureState('report-focus-map');
  await pressRole(page, 'radio', 'Clipping');
  await captureState('report-clipping');

  await openTab(page, 'Color');
  await page.mouse.move(240, 325);
  await page.mouse.down();
  await captureState('report-eyedropper');
  await page.mouse.up();
  await captureState('report-picked-color', () =>
    pressButton(page, /^Picked HEX/),
  );

  await openTab(page, 'Objects');
  await page.mouse.dblclick(240, 220, {delay: 40});
  await page.getByText(/^Copied/).waitFor({state: 'hidden'});
  await captureState('report-zoomed');
};

const captureTags = async ({page, captureState}) => {
  await openTab(page, 'Metadata');
  await pressButton(page, /^Browse/);
  await captureState('report-all-tags');
  await page.getByLabel('Search tags').fill('zebra');
  await captureState('report-tag-search-no-match');
  await pressButton(page, 'Back');
};

export const captureReportStates = async context => {
  const {page, captureState, photos} = context;
  await captureFailedStep(context);
  await capturePhotoOverlays(context);
  await captureTags(context);

  await openTab(page, 'Color');
  await pressButton(page, 'Copy palette');
  await captureState('report-palette-formats');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await configureStandIns(page, {mayHideLocation: true});
  await importPhoto(page, photos.blankGps);
  await openTab(page, 'Metadata');
  await captureState('report-hidden-location');
};
