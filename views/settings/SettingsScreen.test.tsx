import {act} from '@testing-library/react-native';
import {version} from '../../package.json';
import {changeAppState} from '../../test/app-state';
import {rejectCalls} from '../../test/launch-store';
import {
  findRole,
  findText,
  getScreen,
  pressButton,
  pressRole,
} from '../../test/render-app';
import {seedRecord} from '../../test/seed-storage';
import {createServicesFake} from '../../test/services-fake';
import {renderSettings} from '../../test/settings-screen';

const STATISTICS = 'Anonymous usage statistics';

let services;

beforeEach(() => {
  services = createServicesFake();
});

it('starts with statistics off', async () => {
  await renderSettings(services);

  expect(await findRole('switch', STATISTICS)).not.toBeChecked();
});

it('keeps statistics on after a relaunch', async () => {
  await renderSettings(services);
  await pressRole('switch', STATISTICS);

  await renderSettings(services);

  expect(await findRole('switch', STATISTICS)).toBeChecked();
});

it.each([
  ['Light', '#151517'],
  ['Dark', '#F5F5F6'],
])('applies the %s appearance at once', async (appearance, expectedColor) => {
  await renderSettings(services);

  await pressRole('radio', appearance);

  expect(await findText('Appearance')).toHaveStyle({color: expectedColor});
});

it('has no tracking row on a phone without that permission', async () => {
  services.permissions.statuses.tracking = 'unavailable';

  await renderSettings(services);

  expect(getScreen().queryByText('Tracking permission')).toBeNull();
});

it.each([
  ['granted', 'Tracking permission, Allowed'],
  ['blocked', 'Tracking permission, Not allowed'],
])('shows the answer %s to the tracking prompt', async (answer, expected) => {
  services.permissions.promptAnswers.tracking = answer;
  await renderSettings(services);

  await pressButton('Tracking permission, Not asked');

  expect(await findRole('button', expected)).toBeOnTheScreen();
});

it('says that statistics are not anonymous while tracking is allowed', async () => {
  services.permissions.statuses.tracking = 'granted';

  await renderSettings(services);

  expect(await findText(/^Not anonymous/)).toBeOnTheScreen();
});

it('refreshes the tracking status on return to the app', async () => {
  services.permissions.statuses.tracking = 'granted';
  await renderSettings(services);
  await act(async () => changeAppState('background'));
  services.permissions.statuses.tracking = 'blocked';

  await act(async () => changeAppState('active'));

  expect(await findText('Not allowed')).toBeOnTheScreen();
});

it('shows the storage that all analyses use', async () => {
  await seedRecord(services, 'first', {storedByteCount: 1_200_000});
  await seedRecord(services, 'second', {storedByteCount: 2_200_000});

  await renderSettings(services);

  expect(await findText('3.4 MB')).toBeOnTheScreen();
});

it('offers no history settings when history failed to load', async () => {
  rejectCalls(services.keyValueStore, 'getAllKeys');

  await renderSettings(services);

  expect(await findText(/history hasn't loaded/)).toBeOnTheScreen();
  expect(getScreen().queryByText('History limit')).toBeNull();
});

it('reports settings that could not be read', async () => {
  rejectCalls(services.keyValueStore, 'getItem');

  await renderSettings(services);

  expect(await findRole('alert', /Couldn't read your saved/)).toBeOnTheScreen();
});

it('saves changes again after damaged settings are reset', async () => {
  services.keyValueStore.entries.set('persist:settings', '{');
  await renderSettings(services);
  await pressButton('Reset settings');
  await pressRole('switch', STATISTICS);

  await renderSettings(services);

  expect(await findRole('switch', STATISTICS)).toBeChecked();
});

it('reports a change that could not be saved', async () => {
  await renderSettings(services);
  rejectCalls(services.keyValueStore, 'setItem');

  await pressRole('switch', STATISTICS);

  expect(await findRole('alert', /Couldn't save/)).toBeOnTheScreen();
});

it("shows the app's version", async () => {
  await renderSettings(services);

  expect(await findText(version)).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  await renderSettings(services);

  await pressButton('Privacy policy');

  expect(await findRole('heading', 'Tracking identifier')).toBeOnTheScreen();
});

it('opens the list of libraries with their licenses', async () => {
  await renderSettings(services);

  await pressButton('Open-source licenses');

  expect(await findText('exifreader')).toBeOnTheScreen();
  expect(await findText('MPL-2.0')).toBeOnTheScreen();
});
