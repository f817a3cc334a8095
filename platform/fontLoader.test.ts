import {disk, seedFile} from '../test/native/disk';
import {simulatePhone} from '../test/native/phone';
import {fontLoader} from './fontLoader';

it.each([
  ['ios', 'regular', 'Inter_400Regular.ttf'],
  ['ios', 'semibold', 'Inter_600SemiBold.ttf'],
  ['android', 'regular', 'fonts/Inter_400Regular.ttf'],
  ['android', 'semibold', 'fonts/Inter_600SemiBold.ttf'],
])('on %s loads the %s weight from %s', async (os, weight, relativePath) => {
  simulatePhone(os);
  seedFile(
    `${disk.bundleDirectory}/${relativePath}`,
    Uint8Array.of(0, 1, 0, 0),
  );

  expect([...(await fontLoader.loadPdfFont(weight))]).toEqual([0, 1, 0, 0]);
});
