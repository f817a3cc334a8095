import path from 'node:path';
import {act, fireEvent} from '@testing-library/react-native';
import {selectExportJob} from '../../store/exportJob';
import {changeAppState} from '../../test/app-state';
import {decodePixels, encodePng} from '../../test/fixtures/images';
import {createCameraJpeg} from '../../test/fixtures/metadata';
import {createRedBlueHalves, getPixelColor} from '../../test/fixtures/pixels';
import {
  findRole,
  findText,
  getScreen,
  pressButton,
  pressRole,
  pressTopBarButton,
  renderReport,
  waitUntil,
} from '../../test/render-app';

const renderExport = async ({bytes, filterName} = {}) => {
  const {services} = await renderReport({bytes});
  if (filterName) {
    await pressButton('Filters');
    await pressRole('radio', filterName);
    await pressButton('Apply');
  }
  await pressButton('Export');
  await findRole('button', 'Share');
  return services;
};

const shareExport = async () => {
  await pressButton('Share');
  await findText('Export ready');
};

/** Presses Share, and returns the function that closes the share sheet. */
const openShareSheet = async ({shareSheet}) => {
  let closeShareSheet;
  shareSheet.shareFiles.mockReturnValue(
    new Promise(resolve => (closeShareSheet = resolve)),
  );
  await pressRole('radio', 'JSON');
  await pressButton('Share');
  await waitUntil(() => expect(shareSheet.shareFiles).toHaveBeenCalled());
  return () => act(async () => closeShareSheet());
};

const startHangingBuild = async ({fileStore}) => {
  fileStore.getFreeByteCount = () => new Promise(() => {});
  await pressButton('Share');
};

describe('options', () => {
  it.each([
    ['radio', 'JPEG'],
    ['switch', 'Strip GPS'],
    ['radio', 'PDF'],
  ])('starts with the %s %s checked', async (role, name) => {
    await renderExport();

    expect(await findRole(role, name)).toBeChecked();
  });

  it('disables Include filter when no filter is applied', async () => {
    await renderExport();

    expect(await findRole('switch', 'Include filter')).toBeDisabled();
  });

  it('summarizes the format, the size and the applied filter', async () => {
    await renderExport({filterName: 'Mono'});

    expect(await findText('JPEG · 64 × 48 · Mono')).toBeOnTheScreen();
  });

  it.each([
    ['Location included', {position: {latitude: 48.85, longitude: 2.29}}],
    ['No location found', {}],
  ])('says "%s" with Strip GPS off for %j', async (expected, metadata) => {
    await renderExport({bytes: createCameraJpeg(metadata)});

    await pressRole('switch', 'Strip GPS');

    expect(await findText(expected)).toBeOnTheScreen();
  });

  it('shares the files in the chosen formats', async () => {
    const {shareSheet} = await renderExport();
    await pressRole('radio', 'PNG');
    await pressRole('radio', 'JSON');

    await shareExport();

    expect(shareSheet.sharedFiles.map(({name}) => path.extname(name))).toEqual([
      '.png',
      '.json',
    ]);
  });

  it('exports the photo with the applied filter', async () => {
    const {shareSheet} = await renderExport({
      bytes: encodePng(createRedBlueHalves()),
      filterName: 'Invert',
    });

    await shareExport();

    const pixels = decodePixels(shareSheet.sharedFiles[0].bytes);
    expect(getPixelColor(pixels, 0, 0)).toEqual([0, 255, 255]);
  });

  it('exports the original colors with Include filter off', async () => {
    const {shareSheet} = await renderExport({
      bytes: encodePng(createRedBlueHalves()),
      filterName: 'Invert',
    });
    await pressRole('switch', 'Include filter');

    await shareExport();

    const pixels = decodePixels(shareSheet.sharedFiles[0].bytes);
    expect(getPixelColor(pixels, 0, 0)).toEqual([255, 0, 0]);
  });

  it('returns to the Report with Close', async () => {
    await renderExport();

    await pressTopBarButton('close');

    expect(await findRole('tab', 'Info')).toBeOnTheScreen();
  });
});

describe('building', () => {
  it('shows the current stage', async () => {
    await startHangingBuild(await renderExport());

    expect(
      await findRole('progressbar', 'Preparing the photo'),
    ).toBeOnTheScreen();
  });

  it('keeps the options that the build started with', async () => {
    await startHangingBuild(await renderExport());

    await pressRole('switch', 'Strip GPS');

    expect(await findRole('switch', 'Strip GPS')).toBeChecked();
  });

  it('shares nothing once the screen is closed', async () => {
    const {services, store} = await renderReport();
    services.analyzer.setBehavior('downscale', 'hang');
    await pressButton('Export');
    await pressButton('Share');
    await findText('Building the report');

    await pressTopBarButton('close');
    services.analyzer.releaseCalls('downscale');
    await waitUntil(() =>
      expect(selectExportJob(store.getState()).state).not.toBe('building'),
    );

    expect(services.shareSheet.shareFiles).not.toHaveBeenCalled();
  });

  it('reports no success for the second tap of a double tap', async () => {
    const {fileStore} = await renderExport();
    fileStore.getFreeByteCount = jest.fn(() => new Promise(() => {}));
    const button = await findRole('button', 'Share');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(fileStore.getFreeByteCount).toHaveBeenCalledTimes(1);
    expect(getScreen().queryByText('Export ready')).toBeNull();
  });
});

describe('success', () => {
  it('saves the photo alone with Save to Photos', async () => {
    const {photoLibrary} = await renderExport();

    await pressButton('Save to Photos');

    await findText('Saved to Photos');
    expect(photoLibrary.savedPhotos.map(({uri}) => path.extname(uri))).toEqual([
      '.jpg',
    ]);
  });

  it('shows its toast only when the share sheet has closed', async () => {
    const closeShareSheet = await openShareSheet(await renderExport());
    expect(getScreen().queryByText('Export ready')).toBeNull();

    await closeShareSheet();

    expect(await findText('Export ready')).toBeOnTheScreen();
  });

  it('shows its toast only on return from the receiving app', async () => {
    const closeShareSheet = await openShareSheet(await renderExport());
    await act(async () => changeAppState('background'));
    await closeShareSheet();
    expect(getScreen().queryByText('Export ready')).toBeNull();

    await act(async () => changeAppState('active'));

    expect(await findText('Export ready')).toBeOnTheScreen();
  });
});
