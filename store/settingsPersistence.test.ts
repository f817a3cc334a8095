import {validate as isUuid} from 'uuid';
import {launchStore, rejectCalls} from '../test/launch-store';
import {launchSeededStore, seedSettings} from '../test/seed-storage';
import {
  selectAppearance,
  selectSettings,
  selectSettingsStatus,
  setAppearance,
} from './settings';
import {setAnalyticsEnabled} from './thunks/setAnalyticsEnabled';

const getAnonymousId = app => app.selectState(selectSettings).anonymousId;

it('starts with statistics off and a limit of 100', async () => {
  const app = await launchStore();

  expect(app.selectState(selectSettings)).toMatchObject({
    analyticsEnabled: false,
    historyLimit: 100,
    appearance: 'auto',
  });
});

it('makes a different UUID for each installation', async () => {
  const apps = [await launchStore(), await launchStore()];

  expect(new Set(apps.map(getAnonymousId).filter(isUuid)).size).toBe(2);
});

it('keeps the anonymous id of the first launch', async () => {
  const app = await launchStore();

  const nextApp = await app.relaunchApp();

  expect(getAnonymousId(nextApp)).toBe(getAnonymousId(app));
});

it('keeps the appearance across a relaunch', async () => {
  const app = await launchStore();
  app.dispatch(setAppearance('dark'));
  await app.flushSettings();

  const nextApp = await app.relaunchApp();

  expect(nextApp.selectState(selectAppearance)).toBe('dark');
});

it.each([
  [
    'a rejected read',
    ({keyValueStore}) => rejectCalls(keyValueStore, 'getItem'),
  ],
  [
    'truncated JSON',
    ({keyValueStore}) => keyValueStore.setItem('persist:settings', '{"val'),
  ],
  ['an invalid limit', services => seedSettings(services, {historyLimit: 0})],
  [
    'consent as a string',
    services => seedSettings(services, {analyticsEnabled: 'true'}),
  ],
  ['a newer version', services => seedSettings(services, {formatVersion: 2})],
])(
  'does not overwrite the settings after %s',
  async (_description, injectFault) => {
    let setItem;
    const app = await launchSeededStore({}, async services => {
      await injectFault(services);
      setItem = jest.spyOn(services.keyValueStore, 'setItem');
    });

    await app.dispatch(setAnalyticsEnabled(true));

    expect(app.selectState(selectSettingsStatus)).toBe('readFailed');
    expect(setItem).not.toHaveBeenCalled();
  },
);

describe('after a failed write', () => {
  let app;
  beforeEach(async () => {
    app = await launchSeededStore({analyticsEnabled: true});
    jest
      .spyOn(app.services.keyValueStore, 'setItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await app.dispatch(setAnalyticsEnabled(false));
  });

  it('reports writeFailed', () => {
    expect(app.selectState(selectSettingsStatus)).toBe('writeFailed');
  });

  it('keeps the change in effect', () => {
    expect(app.selectState(selectSettings).analyticsEnabled).toBe(false);
  });

  it('stores the same change on the next attempt', async () => {
    await app.dispatch(setAnalyticsEnabled(false));

    const nextApp = await app.relaunchApp();
    expect(nextApp.selectState(selectSettings).analyticsEnabled).toBe(false);
  });
});
