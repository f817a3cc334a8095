const TRACKING_ID = '3F2B8C1E-9D4A-4E7B-8A56-0C1D2E3F4A5B';

const loadProvider = nativeModule => {
  jest.resetModules();
  require('react-native').NativeModules.TrackingId = nativeModule;
  return require('./trackingIdProvider').trackingIdProvider;
};

it.each([
  [TRACKING_ID, TRACKING_ID],
  ['00000000-0000-0000-0000-000000000000', null],
  [null, null],
])('reports the native identifier %s as %s', async (nativeId, expectedId) => {
  const provider = loadProvider({getTrackingId: async () => nativeId});

  expect(await provider.getTrackingId()).toBe(expectedId);
});

it('reports null on Android, which has no native module', async () => {
  expect(await loadProvider(undefined).getTrackingId()).toBeNull();
});
