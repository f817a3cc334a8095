import assert from 'node:assert/strict';
import {
  configureStandIns,
  getScreen,
  importPhoto,
  pickPhoto,
  pressButton,
  selectTab,
} from '../../scripts/preview/actions.mjs';
import {createCameraPhoto, createTextPhoto} from './fixtures.mjs';
import {testApp} from './harness.mjs';

const EXPECTED_TEXT_BY_TAB = {
  Info: '640 × 480',
  Objects: 'No objects found',
  Text: 'No text found',
  // JPEG's color conversion can round a channel down by 1.
  Color: /#F[EF]0000/,
  Quality: 'Sharpness',
  Metadata: '48.50000° N',
};

testApp('fills the six tabs from an imported photo', async page => {
  await importPhoto(page, await createCameraPhoto(page));

  for (const [tabName, expectedText] of Object.entries(EXPECTED_TEXT_BY_TAB)) {
    await selectTab(page, tabName);
    await getScreen(page, 'Report').getByText(expectedText).waitFor();
  }
});

testApp('copies the recognized text', async page => {
  const lines = ['The museum opens at nine', 'and closes at five.'];
  await importPhoto(page, await createTextPhoto(page, lines));
  await selectTab(page, 'Text');

  await pressButton(page, 'Copy all');

  assert.equal(
    await page.evaluate(() => navigator.clipboard.readText()),
    'The museum opens at nine and closes at five.',
  );
});

testApp('completes a failed step on Retry', async page => {
  await configureStandIns(page, {
    faults: {'analyzer.recognizeText': {errorCode: 'unknown'}},
  });
  await importPhoto(page, await createTextPhoto(page, ['Second attempt']));
  await selectTab(page, 'Text');
  await configureStandIns(page, {faults: {}});

  await pressButton(page, 'Retry');

  await page.getByText('Second attempt').waitFor();
});

testApp("discards a running analysis on Android's back button", async page => {
  await configureStandIns(page, {
    faults: {'analyzer.recognizeText': {hangs: true}},
  });
  await pickPhoto(page, await createCameraPhoto(page));
  await page.getByText('5 of 6').waitFor();

  await page.keyboard.press('Escape');

  await page.getByText('Analyze your first photo').waitFor();
});

testApp('analyzes a frame from the camera', async page => {
  await pressButton(page, 'Camera');

  await pressButton(page, 'Take photo');

  await getScreen(page, 'Report').getByText('1920 × 1080').waitFor();
});
