import fs from 'node:fs';
import {disk} from '../../test/native/disk';
import {nativeModules, PLATFORMS, simulatePhone} from '../../test/native/phone';
import {savePhoto} from './savePhoto';

const PHOTO_URI = 'file:///cache/photo.jpg';
const {saveToCameraRoll} = nativeModules.RNCCameraRoll;
const {request} = nativeModules.RNPermissions;

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => simulatePhone(os));

  it('saves the photo without an album', async () => {
    await savePhoto(PHOTO_URI);

    expect(saveToCameraRoll).toHaveBeenCalledWith(PHOTO_URI, {
      type: 'photo',
      album: '',
    });
  });

  it.each([
    ['saveToPhotosFailed', 1_000_000_000],
    ['lowStorage', 0],
  ])(
    'rejects a failed save with %s with %i bytes free',
    async (code, freeByteCount) => {
      disk.freeByteCount = freeByteCount;
      saveToCameraRoll.mockRejectedValue({code: 'E_UNABLE_TO_SAVE'});

      await expect(savePhoto(PHOTO_URI)).rejects.toMatchObject({code});
    },
  );
});

it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'rejects %s with photosDenied',
  async code => {
    simulatePhone('ios');
    saveToCameraRoll.mockRejectedValue({code});

    await expect(savePhoto(PHOTO_URI)).rejects.toMatchObject({
      code: 'photosDenied',
    });
  },
);

it.each([
  [
    28,
    [
      ['android.permission.WRITE_EXTERNAL_STORAGE'],
      ['android.permission.READ_EXTERNAL_STORAGE'],
    ],
  ],
  [29, []],
])(
  'on Android API %i requests the permissions %j',
  async (apiLevel, expectedCalls) => {
    simulatePhone('android', apiLevel);
    request.mockResolvedValue('granted');

    await savePhoto(PHOTO_URI);

    expect(request.mock.calls).toEqual(expectedCalls);
  },
);

it.each(['denied', 'blocked'])(
  'rejects with photosDenied if storage access is %s',
  async status => {
    simulatePhone('android', 28);
    request.mockResolvedValue(status);

    await expect(savePhoto(PHOTO_URI)).rejects.toMatchObject({
      code: 'photosDenied',
    });
  },
);

it('uses a camera-roll that is patched not to fetch the saved photo', () => {
  const source = fs.readFileSync(
    'node_modules/@react-native-camera-roll/camera-roll/ios/RNCCameraRoll.mm',
    'utf8',
  );

  expect(source).not.toContain('fetchAssetsWithLocalIdentifiers:@[placeholder');
});
