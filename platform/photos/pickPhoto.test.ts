import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {appendToDisk, disk, seedFile} from '../../test/native/disk';
import {nativeModules, PLATFORMS, simulatePhone} from '../../test/native/phone';
import {pickPhoto} from './pickPhoto';

const PHOTO_BYTES = Buffer.alloc(100);
const {launchImageLibrary} = nativeModules.ImagePicker;

const setResponse = createResponse =>
  launchImageLibrary.mockImplementation((_options, callback) =>
    callback(createResponse()),
  );

const createAssetResponse = path => ({
  assets: [{uri: pathToFileURL(path).href}],
});

// Writes atomically, and ignores a failure.
const copyOnIos = () => {
  const path = `${disk.temporaryDirectory}/picked.jpg`;
  if (disk.freeByteCount >= PHOTO_BYTES.length) {
    appendToDisk(path, PHOTO_BYTES);
  }
  return createAssetResponse(path);
};

// Writes twice, and ignores a failure of either write.
const copyOnAndroid = () => {
  const pathPrefix = `${disk.cacheDirectory}/rn_image_picker_lib_temp_`;
  appendToDisk(`${pathPrefix}picked.jpg`, PHOTO_BYTES);
  appendToDisk(`${pathPrefix}duplicate.jpg`, PHOTO_BYTES);
  return createAssetResponse(`${pathPrefix}picked.jpg`);
};

const simulatePicker = os => {
  simulatePhone(os);
  setResponse(os === 'ios' ? copyOnIos : copyOnAndroid);
};

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => simulatePicker(os));

  it('requests one photo, unconverted and without library access', async () => {
    await pickPhoto();

    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      assetRepresentationMode: 'current',
      quality: 1,
      maxWidth: 0,
      maxHeight: 0,
      includeExtra: false,
    });
  });

  it('resolves to the URI of a complete copy', async () => {
    const {uri} = await pickPhoto();

    expect(fs.readFileSync(new URL(uri))).toHaveLength(100);
  });

  it('resolves to null if the user cancels', async () => {
    setResponse(() => ({didCancel: true}));

    expect(await pickPhoto()).toBeNull();
  });

  it('rejects with pickerFailed for an error response', async () => {
    setResponse(() => ({errorCode: 'others', errorMessage: 'Activity error'}));

    await expect(pickPhoto()).rejects.toMatchObject({code: 'pickerFailed'});
  });

  it.each([0, 99])(
    'rejects with lowStorage with %i bytes free',
    async freeByteCount => {
      disk.freeByteCount = freeByteCount;

      await expect(pickPhoto()).rejects.toMatchObject({code: 'lowStorage'});
    },
  );
});

it.each([
  ['ios', false],
  ['android', true],
])('on %s sets mayHideLocation to %s', async (os, mayHideLocation) => {
  simulatePicker(os);

  expect(await pickPhoto()).toMatchObject({mayHideLocation});
});

it('rejects with pickerFailed if iOS could not load the photo', async () => {
  simulatePicker('ios');
  setResponse(() =>
    createAssetResponse(`${disk.temporaryDirectory}/missing.jpg`),
  );

  await expect(pickPhoto()).rejects.toMatchObject({code: 'pickerFailed'});
});

describe('a failure on iOS', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    [599, 0],
    [600, 1],
  ])(
    '%i ms into the dismissal of the picker has been reported %i times',
    async (elapsedMs, expectedCount) => {
      simulatePicker('ios');
      setResponse(() => ({errorCode: 'others'}));
      const onRejected = jest.fn();
      pickPhoto().catch(onRejected);

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(onRejected).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe("Android's cache", () => {
  beforeEach(() => simulatePicker('android'));

  it('holds no duplicate of the photo', async () => {
    await pickPhoto();

    expect(fs.readdirSync(disk.cacheDirectory)).toEqual([
      'rn_image_picker_lib_temp_picked.jpg',
    ]);
  });

  it('holds no truncated copy', async () => {
    disk.freeByteCount = 99;

    await pickPhoto().catch(() => {});

    expect(fs.readdirSync(disk.cacheDirectory)).toEqual([]);
  });

  it('keeps an earlier photo that is still being imported', async () => {
    const earlierPath = `${disk.cacheDirectory}/rn_image_picker_lib_temp_earlier.jpg`;
    seedFile(earlierPath);

    await pickPhoto();

    expect(fs.existsSync(earlierPath)).toBe(true);
  });
});
