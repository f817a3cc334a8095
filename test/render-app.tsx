import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {registerScreens} from '../platform/navigation/registerScreens';
import {createStore} from '../store/createStore';
import {launchApp} from '../store/thunks/launchApp';
import {createCameraJpeg} from './fixtures/metadata';
import {createServicesFake} from './services-fake';

const WAIT_OPTIONS = {timeout: 60000};

// The whole app works in the background on real timers, so renders outside
// act are expected. Tests wait for the result that they assert.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Launches the whole app. Call it again with the same services to relaunch. */
export const renderApp = async (services = createServicesFake()) => {
  if (!screen.isDetached) {
    await screen.unmountAsync();
  }
  const store = createStore(services);
  mockNativeComponents();
  registerScreens(services, store);
  await renderAsync(<ApplicationMock entryPoint={() => {}} />);
  await act(() => store.dispatch(launchApp()));
  return {services, store};
};

/** Returns queries for the screen on top. Covered screens stay mounted. */
export const getScreen = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

/**
 * Assert on counts or with element matchers. Other matchers print the whole
 * React tree on each failed poll, which starves the app.
 */
export const waitUntil = assertion => waitFor(assertion, WAIT_OPTIONS);

export const findRole = (role, name) =>
  waitUntil(() => getScreen().getByRole(role, {name}));

export const findText = text => waitUntil(() => getScreen().getByText(text));

/** Presses the last match, which is in the open sheet if there is one, once it is enabled. */
export const pressRole = async (role, name) => {
  const element = await waitUntil(() => {
    const match = getScreen().getAllByRole(role, {name}).at(-1);
    expect(match).toBeEnabled();
    return match;
  });
  await fireEventAsync.press(element);
};

export const pressButton = name => pressRole('button', name);

export const openTab = name => pressRole('tab', name);

/** buttonId is 'settings', 'close' or 'back'. */
export const pressTopBarButton = buttonId =>
  fireEventAsync.press(getScreen().getByTestId(`topBar.${buttonId}`));

/** From Home, picks a photo with the given bytes. */
export const pickPhoto = async (
  services,
  bytes = createCameraJpeg(),
  options = {},
) => {
  services.photoLibrary.queuePhoto(bytes, options);
  await pressButton('Photo library');
};

/** From Home, picks a photo and waits for its Report. */
export const analyzePhoto = async (services, bytes, options) => {
  await pickPhoto(services, bytes, options);
  await findRole('tab', 'Info');
};

/** Launches the app and opens the Report of a new photo on tab. */
export const renderReport = async ({
  tab = 'Info',
  services = createServicesFake(),
  bytes,
  mayHideLocation = false,
} = {}) => {
  const app = await renderApp(services);
  await analyzePhoto(services, bytes, {mayHideLocation});
  await openTab(tab);
  return app;
};
