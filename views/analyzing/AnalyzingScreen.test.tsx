import {act} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {listFilePaths} from '../../test/file-store-fake';
import {
  findRole,
  findText,
  getScreen,
  pickPhoto,
  pressButton,
  renderApp,
  waitUntil,
} from '../../test/render-app';

/** Opens Analyzing with the text step still running and the other five ended. */
const renderAnalyzing = async (source = 'library') => {
  const {services} = await renderApp();
  const registerListener = jest.spyOn(
    Navigation.events(),
    'registerNavigationButtonPressedListener',
  );
  const push = jest.spyOn(Navigation, 'push');
  services.analyzer.setBehavior('text', 'hang');
  services.analyzer.setBehavior('objects', 'throw');
  if (source === 'camera') {
    await pressButton('Camera');
    await pressButton('Take photo');
  } else {
    await pickPhoto(services);
  }
  await findText('5 of 6');

  const pressAndroidBack = async () => {
    const componentId = await push.mock.results.at(-1).value;
    const [listener] = registerListener.mock.lastCall;
    await act(async () =>
      listener({componentId, buttonId: 'RNN.hardwareBackButton'}),
    );
  };
  return {services, pressAndroidBack};
};

it.each(['Image info, Done', 'Objects, Failed', 'Text, Running'])(
  'shows the step "%s"',
  async label => {
    await renderAnalyzing();

    expect(getScreen().getByLabelText(label)).toBeVisible();
  },
);

it('announces a step that ends', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderAnalyzing();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Quality, Done',
  );
});

it('leaves no file after Cancel', async () => {
  const {services} = await renderAnalyzing();

  await pressButton('Cancel');
  await findText('Analyze your first photo');

  await waitUntil(() =>
    expect(listFilePaths(services.fileStore.documentDirectoryUri)).toEqual([]),
  );
});

it("cancels on Android's back button", async () => {
  const {pressAndroidBack} = await renderAnalyzing();

  await pressAndroidBack();

  expect(await findText('Analyze your first photo')).toBeVisible();
});

it('discards a photo taken in the app only after a confirmation', async () => {
  await renderAnalyzing('camera');
  await pressButton('Cancel');

  await pressButton('Discard');

  expect(await findText('Analyze your first photo')).toBeVisible();
});

it('opens the Report when the user keeps the photo', async () => {
  const {services} = await renderAnalyzing('camera');
  await pressButton('Cancel');
  await act(async () => services.analyzer.releaseCalls('text'));
  await findText('6 of 6');

  await pressButton('Keep photo');

  expect(await findRole('tab', 'Info')).toBeVisible();
});
