import fs from 'node:fs';
import {disk, seedFile} from '../../test/native/disk';
import {nativeModules, PLATFORMS, simulatePhone} from '../../test/native/phone';
import {removeTemporaryFiles} from './temporaryFiles';

const UUID = '3f2b8c1e-9d4a-4e7b-8a56-0c1d2e3f4a5b';
const IOS_UUID = UUID.toUpperCase();

it.each([
  ['android', `rn_image_picker_lib_temp_${UUID}.jpg`, 'cacheDirectory'],
  ['android', 'VisionCamera_8213.jpg', 'cacheDirectory'],
  ['android', `${UUID}/photo`, 'cacheDirectory'],
  ['android', 'stillscope-slice-7', 'cacheDirectory'],
  ['ios', `${IOS_UUID}.jpg`, 'temporaryDirectory'],
  ['ios', 'com.stillscope-Inbox/photo.heic', 'temporaryDirectory'],
  ['ios', `${IOS_UUID}/photo`, 'cacheDirectory'],
  ['ios', 'stillscope-slice-7', 'cacheDirectory'],
])('on %s removes %s from %s', async (os, relativePath, directoryName) => {
  simulatePhone(os);
  seedFile(`${disk[directoryName]}/${relativePath}`);

  await removeTemporaryFiles();

  expect(fs.readdirSync(disk[directoryName])).toEqual([]);
});

it.each(PLATFORMS)('on %s keeps other cache entries', async os => {
  simulatePhone(os);
  seedFile(`${disk.cacheDirectory}/exports/${UUID}/report.pdf`);
  seedFile(`${disk.cacheDirectory}/image_cache/entry`);

  await removeTemporaryFiles();

  expect(fs.readdirSync(disk.cacheDirectory)).toEqual([
    'exports',
    'image_cache',
  ]);
});

it('continues past a file that cannot be removed', async () => {
  simulatePhone('ios');
  seedFile(`${disk.temporaryDirectory}/locked`);
  seedFile(`${disk.temporaryDirectory}/photo.jpg`);
  jest
    .spyOn(nativeModules.ReactNativeBlobUtil, 'unlink')
    .mockImplementationOnce((_path, callback) => callback('failed to unlink'));

  await removeTemporaryFiles();

  expect(fs.readdirSync(disk.temporaryDirectory)).toEqual(['locked']);
});
