import {fireEventAsync} from '@testing-library/react-native';
import {selectAnalyses} from '../../store/history';
import {createCameraJpeg} from '../../test/fixtures/metadata';
import {
  analyzePhoto,
  findRole,
  findText,
  getScreen,
  pickPhoto,
  pressButton,
  pressTopBarButton,
  renderApp,
  waitUntil,
} from '../../test/render-app';
import {createServicesWithHistory, seedSettings} from '../../test/seed-storage';

describe('a refused photo', () => {
  it.each([
    ['This file is empty', new Uint8Array()],
    [
      "This file type isn't supported",
      Buffer.from('GIF89a with some more bytes'),
    ],
    ['This photo is incomplete', createCameraJpeg().slice(0, -20)],
  ])('says: %s', async (expectedTitle, bytes) => {
    const {services} = await renderApp();

    await pickPhoto(services, bytes);

    expect(await findText(expectedTitle)).toBeVisible();
  });

  it('names low storage', async () => {
    const {services} = await renderApp();
    services.fileStore.getFreeByteCount = async () => 0;

    await pickPhoto(services);

    expect(await findText('Not enough storage')).toBeVisible();
  });
});

describe('an unsaved capture', () => {
  beforeEach(async () => {
    const {services} = await renderApp();
    jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValueOnce(0);
    await pressButton('Camera');
    await pressButton('Take photo');
    await findText(/isn't saved yet/);
  });

  it('is imported on Try again', async () => {
    await pressButton('Try again');

    expect(await findRole('tab', 'Info')).toBeVisible();
  });

  it("is not discarded by Android's back button", async () => {
    await fireEventAsync(
      getScreen().getByText(/isn't saved yet/),
      'requestClose',
    );

    expect(getScreen().getByText(/isn't saved yet/)).toBeVisible();
  });
});

it('offers the system settings when library access is denied', async () => {
  const {services} = await renderApp();
  services.permissions.statuses.photoLibrary = 'blocked';
  await pressButton('Photo library');

  await pressButton('Open Settings');

  expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('shows no notice when the picker is cancelled', async () => {
  await renderApp();

  await pressButton('Photo library');

  expect(getScreen().getByRole('heading')).toHaveTextContent(
    'Analyze your first photo',
  );
});

describe('a full history', () => {
  const exceedHistoryLimit = async () => {
    const services = await createServicesWithHistory(10);
    seedSettings(services, {historyLimit: 10});
    const {store} = await renderApp(services);
    await analyzePhoto(services);
    await pressTopBarButton('back');
    await findText('Your history is full');
    return () => selectAnalyses(store.getState()).length;
  };

  it('warns about a photo taken in the app', async () => {
    await exceedHistoryLimit();

    expect(
      getScreen().getByText(/^One photo was taken in Stillscope/),
    ).toBeVisible();
  });

  it('removes the oldest record when the user agrees', async () => {
    const getRecordCount = await exceedHistoryLimit();

    await pressButton('Remove oldest');

    await waitUntil(() => expect(getRecordCount()).toBe(10));
  });

  it('opens Settings and removes nothing on Raise limit', async () => {
    const getRecordCount = await exceedHistoryLimit();

    await pressButton('Raise limit');
    await findText('History limit');

    expect(getRecordCount()).toBe(11);
  });
});
