import {nativeModules, simulatePhone} from '../test/native/phone';
import {permissions} from './permissions';

const {check, request, openSettings} = nativeModules.RNPermissions;

it.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'photoLibrary', 'ios.permission.PHOTO_LIBRARY'],
  ['ios', 'tracking', 'ios.permission.APP_TRACKING_TRANSPARENCY'],
  ['android', 'camera', 'android.permission.CAMERA'],
])('on %s checks %s as %s', async (os, name, permission) => {
  simulatePhone(os);

  await permissions.getStatus(name);

  expect(check.mock.calls).toEqual([[permission]]);
});

it.each([
  ['camera', 'denied', 'requestable'],
  ['camera', 'granted', 'granted'],
  ['camera', 'blocked', 'blocked'],
  ['camera', 'unavailable', 'blocked'],
  ['tracking', 'unavailable', 'blocked'],
  ['photoLibrary', 'limited', 'limited'],
  ['photoLibrary', 'unavailable', 'unavailable'],
])(
  "on iOS reports the library's %s status %s as %s",
  async (name, libraryStatus, expectedStatus) => {
    simulatePhone('ios');
    check.mockResolvedValue(libraryStatus);

    expect(await permissions.getStatus(name)).toBe(expectedStatus);
  },
);

it.each(['photoLibrary', 'tracking'])(
  'on Android reports %s as unavailable',
  async name => {
    simulatePhone('android');

    expect(await permissions.requestAccess(name)).toBe('unavailable');
  },
);

it("reports Android's first refusal as requestable", async () => {
  simulatePhone('android');
  request.mockResolvedValue('denied');

  expect(await permissions.requestAccess('camera')).toBe('requestable');
});

it("opens the app's page in the system settings", async () => {
  simulatePhone('android');

  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
