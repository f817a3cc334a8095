import fs from 'node:fs';
import path from 'node:path';
import {Platform} from 'react-native';

// Android reports these as free, although an app cannot write to them.
const ANDROID_RESERVED_BYTE_COUNT = 134_217_728;

/** The simulated phone's sandbox. A test lowers freeByteCount to fill the disk. */
export const disk = {
  documentDirectory: '',
  cacheDirectory: '',
  temporaryDirectory: '',
  bundleDirectory: '',
  freeByteCount: 0,
};

export const resetDisk = () => {
  // The space makes a missing or doubled percent-encoding fail.
  const root = fs.mkdtempSync(`${global.TEMPORARY_DIRECTORY}/app data `);
  const createDirectory = name => {
    fs.mkdirSync(path.join(root, name), {recursive: true});
    return path.join(root, name);
  };
  const isIos = Platform.OS === 'ios';
  disk.documentDirectory = createDirectory(isIos ? 'Documents' : 'files');
  disk.cacheDirectory = createDirectory(isIos ? 'Library/Caches' : 'cache');
  disk.temporaryDirectory = createDirectory(isIos ? 'tmp' : 'cache');
  disk.bundleDirectory = createDirectory('bundle');
  disk.freeByteCount = 10_000_000_000;
};

export const getReportedFreeByteCount = () =>
  disk.freeByteCount +
  (Platform.OS === 'ios' ? 0 : ANDROID_RESERVED_BYTE_COUNT);

/** Appends as many bytes as fit on the disk. Returns true if all did. */
export const appendToDisk = (filePath, bytes) => {
  const writtenBytes = bytes.subarray(0, disk.freeByteCount);
  fs.appendFileSync(filePath, writtenBytes);
  disk.freeByteCount -= writtenBytes.length;
  return writtenBytes.length === bytes.length;
};

/** Creates a file and its directories without using free space. */
export const seedFile = (filePath, content = 'content') => {
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, content);
};
