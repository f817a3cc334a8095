import {importPhoto, pressButton} from '../preview/actions.mjs';
import {openTab, pressRole, setFaults, waitForText} from './actions.mjs';

const captureFilterStates = async ({page, captureState}) => {
  await setFaults(page, {'fileStore.getFileSize': {hangs: true}});
  await pressButton(page, 'Filters');
  await captureState('filters-loading');
  await setFaults(page, {});
  await waitForText(page, 'Vivid');
  await captureState('filters-none-selected');

  await pressRole(page, 'radio', 'Sepia');
  await pressButton(page, 'Apply');
  await openTab(page, 'Color');
  await captureState('report-filter-applied');
};

export const captureExportStates = async context => {
  const {page, captureState, photos} = context;
  await importPhoto(page, photos.main);
  await pressButton(page, 'Export');
  await captureState('export-no-filter-applied');
  await pressButton(page, 'Close');

  await captureFilterStates(context);

  await pressButton(page, 'Export');
  await setFaults(page, {
    'photoLibrary.savePhoto': {errorCode: 'photosDenied'},
  });
  await pressButton(page, 'Save to Photos');
  await waitForText(page, 'Open Settings');
  await captureState('export-photos-denied');
  await pressButton(page, 'Not now');

  await setFaults(page, {'imageRenderer.renderImage': {hangs: true}});
  await pressButton(page, 'Share');
  await captureState('export-building');
  await setFaults(page, {});
  await waitForText(page, 'Export ready');
  await captureState('export-success', async () => {
    await pressButton(page, 'Save to Photos');
    await waitForText(page, 'Saved to Photos');
  });

  await setFaults(page, {
    'imageRenderer.renderImage': {errorCode: 'lowStorage'},
  });
  await pressButton(page, 'Share');
  await page.getByText('Saved to Photos').waitFor({state: 'hidden'});
  await captureState('export-failed');
};
