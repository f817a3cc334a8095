import {nativeModules, simulatePhone} from '../test/native/phone';
import {keyValueStore} from './keyValueStore';

const {getAllKeys, multiGet, multiSet, multiRemove} =
  nativeModules.RNCAsyncStorage;

const setResult = (method, error, result) =>
  method.mockImplementation((...parameters) =>
    parameters.at(-1)(error, result),
  );

beforeEach(() => simulatePhone('android'));

it('lists the keys', async () => {
  setResult(getAllKeys, null, ['a', 'b']);

  expect(await keyValueStore.getAllKeys()).toEqual(['a', 'b']);
});

it('reads a value', async () => {
  setResult(multiGet, null, [['a', '1']]);

  expect(await keyValueStore.getItem('a')).toBe('1');
});

it('returns values in the order of keys, not of the database', async () => {
  setResult(multiGet, null, [
    ['a', '1'],
    ['c', '3'],
    ['b', null],
  ]);

  expect(await keyValueStore.getItems(['c', 'b', 'a'])).toEqual([
    '3',
    null,
    '1',
  ]);
});

it('rejects a failed read instead of reporting a missing value', async () => {
  setResult(multiGet, {message: 'Database Error'});

  await expect(keyValueStore.getItem('a')).rejects.toThrow('Database Error');
});

it('writes a value', async () => {
  setResult(multiSet, null);

  await keyValueStore.setItem('a', '1');

  expect(multiSet.mock.calls[0][0]).toEqual([['a', '1']]);
});

it('removes a value', async () => {
  setResult(multiRemove, null);

  await keyValueStore.removeItem('a');

  expect(multiRemove.mock.calls[0][0]).toEqual(['a']);
});

it.each([
  ['database or disk is full (code 13 SQLITE_FULL)', 'lowStorage'],
  ['Failed to write value.Code=28 "No space left on device"', 'lowStorage'],
  ['Database Error', 'storageFailed'],
])('rejects the write error "%s" with %s', async (message, code) => {
  setResult(multiSet, {message});

  await expect(keyValueStore.setItem('a', '1')).rejects.toMatchObject({code});
});

it('writes a value of 2,000,000 UTF-8 bytes', async () => {
  setResult(multiSet, null);

  await keyValueStore.setItem('a', 'é'.repeat(1_000_000));

  expect(multiSet).toHaveBeenCalledTimes(1);
});

it('refuses a value that Android could not read back', async () => {
  await expect(
    keyValueStore.setItem('a', `${'é'.repeat(1_000_000)}.`),
  ).rejects.toThrow('value of a must have at most 2000000 bytes, got 2000001');
});
