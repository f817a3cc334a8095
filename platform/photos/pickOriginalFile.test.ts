import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {disk, seedFile} from '../../test/native/disk';
import {nativeModules, PLATFORMS, simulatePhone} from '../../test/native/phone';
import {pickOriginalFile} from './pickOriginalFile';

const {RNDocumentPicker, RNPermissions} = nativeModules;

const writeCopy = () => {
  const path = `${disk.cacheDirectory}/3f2b8c1e-9d4a-4e7b-8a56-0c1d2e3f4a5b/photo`;
  seedFile(path, 'original bytes');
  return pathToFileURL(path).href;
};

const simulatePicker = os => {
  simulatePhone(os);
  RNPermissions.request.mockResolvedValue('granted');
  RNDocumentPicker.pick.mockResolvedValue([
    {uri: 'content://documents/1', type: 'image/jpeg'},
  ]);
  RNDocumentPicker.keepLocalCopy.mockImplementation(async () => [
    {status: 'success', localUri: writeCopy()},
  ]);
};

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => simulatePicker(os));

  it('resolves to a local copy', async () => {
    const {uri} = await pickOriginalFile();

    expect(fs.readFileSync(new URL(uri), 'utf8')).toBe('original bytes');
  });

  it('resolves to null if the user cancels', async () => {
    RNDocumentPicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickOriginalFile()).toBeNull();
  });

  it('rejects with pickerFailed if the picker cannot open', async () => {
    RNDocumentPicker.pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(pickOriginalFile()).rejects.toMatchObject({
      code: 'pickerFailed',
    });
  });
});

it.each([
  ['android', 'open'],
  ['ios', 'import'],
])('on %s picks in %s mode', async (os, mode) => {
  simulatePicker(os);

  await pickOriginalFile();

  expect(RNDocumentPicker.pick.mock.calls[0][0]).toMatchObject({mode});
});

it.each([
  ['android', [['android.permission.ACCESS_MEDIA_LOCATION']]],
  ['ios', []],
])('on %s requests the permissions %j', async (os, expectedCalls) => {
  simulatePicker(os);

  await pickOriginalFile();

  expect(RNPermissions.request.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['granted', false],
  ['unavailable', false],
  ['denied', true],
  ['blocked', true],
])(
  'with media location %s sets mayHideLocation to %s',
  async (status, mayHideLocation) => {
    simulatePicker('android');
    RNPermissions.request.mockResolvedValue(status);

    expect(await pickOriginalFile()).toMatchObject({mayHideLocation});
  },
);

describe.each([
  ['write failed: ENOSPC (No space left on device)', 'lowStorage'],
  ['No data was copied to the destination file', 'emptyFile'],
  ['Permission Denial', 'pickerFailed'],
])('when the copy fails with "%s"', (copyError, code) => {
  beforeEach(() => {
    simulatePicker('android');
    RNDocumentPicker.keepLocalCopy.mockImplementation(async () => {
      writeCopy();
      return [{status: 'error', copyError}];
    });
  });

  it(`rejects with ${code}`, async () => {
    await expect(pickOriginalFile()).rejects.toMatchObject({code});
  });

  it('removes the partial copy', async () => {
    await pickOriginalFile().catch(() => {});

    expect(fs.readdirSync(disk.cacheDirectory)).toEqual([]);
  });
});
