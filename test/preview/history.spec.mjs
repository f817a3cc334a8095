import assert from 'node:assert/strict';
import {
  getScreen,
  importPhoto,
  pressButton,
  selectTab,
  swipeLeft,
} from '../../scripts/preview/actions.mjs';
import {createCameraPhoto} from './fixtures.mjs';
import {testApp} from './harness.mjs';
import {waitForLeftHalfColor} from './screenColor.mjs';

const getRow = (page, dimensions) =>
  getScreen(page, 'Home').getByRole('button', {name: dimensions});

const addRecord = async (page, size) => {
  await importPhoto(page, await createCameraPhoto(page, size));
  await pressButton(page, 'Back');
};

testApp('opens a stored photo and its report after a reload', async page => {
  await addRecord(page, {width: 640, height: 480});

  await page.reload();

  await getRow(page, '640 × 480').click();
  await waitForLeftHalfColor(page, 'The analyzed photo', [255, 0, 0]);
  await selectTab(page, 'Metadata');
  await page.getByText('Canon EOS R6').waitFor();
});

testApp('deletes only the swiped record', async page => {
  await addRecord(page, {width: 640, height: 480});
  await addRecord(page, {width: 320, height: 240});

  await swipeLeft(getRow(page, '320 × 240'));
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await getRow(page, '320 × 240').waitFor({state: 'detached'});
  assert.equal(await getRow(page, '640 × 480').count(), 1);
});
