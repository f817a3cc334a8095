import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {Platform} from 'react-native';
import {appendToDisk, disk, getReportedFreeByteCount} from './disk';

const ANDROID_DISK_FULL = 'write failed: ENOSPC (No space left on device)';
const IOS_DISK_FULL =
  '*** -[NSConcreteFileHandle writeData:]: No space left on device';
// cp and mv report errors in the phone's language.
const IOS_LOCALIZED_ERROR = 'Der Vorgang konnte nicht abgeschlossen werden.';

const isIos = () => Platform.OS === 'ios';

/** iOS writes through NSOutputStream and ignores its result. */
const writeStream = (path, bytes) => {
  if (!appendToDisk(path, bytes) && !isIos()) {
    throw new Error(ANDROID_DISK_FULL);
  }
};

/** The native half of react-native-blob-util 0.25, modelled on its source. */
export const blobUtilModule = {
  addListener: () => {},
  removeListeners: () => {},
  fetchBlob: () => {},
  fetchBlobForm: () => {},
  // The library caches this object, so it needs getters.
  getConstants: () => ({
    get DocumentDir() {
      return disk.documentDirectory;
    },
    get CacheDir() {
      return disk.cacheDirectory;
    },
    get MainBundleDir() {
      return isIos() ? disk.bundleDirectory : `${disk.documentDirectory}/..`;
    },
  }),
  df: callback => {
    const free = getReportedFreeByteCount();
    callback(null, isIos() ? {free} : {internal_free: String(free)});
  },
  exists: (path, callback) => {
    const stats = fs.statSync(path, {throwIfNoEntry: false});
    callback(Boolean(stats), Boolean(stats?.isDirectory()));
  },
  stat: (path, callback) =>
    fs.existsSync(path)
      ? callback(null, {size: String(fs.statSync(path).size)})
      : callback(`failed to stat path ${path}`),
  ls: async path => fs.readdirSync(path),
  mkdir: async path => {
    if (fs.existsSync(path) || disk.freeByteCount === 0) {
      throw new Error(`mkdir failed for ${path}`);
    }
    fs.mkdirSync(path, {recursive: true});
  },
  unlink: (path, callback) => {
    if (!fs.existsSync(path) && !isIos()) {
      return callback(`Failed to delete '${path}'`);
    }
    fs.rmSync(path, {recursive: true, force: true});
    callback(null);
  },
  mv: (source, destination, callback) => {
    if (!fs.existsSync(source) || (isIos() && fs.existsSync(destination))) {
      return callback(isIos() ? IOS_LOCALIZED_ERROR : 'Source does not exist');
    }
    fs.renameSync(source, destination);
    callback(null);
  },
  cp: (source, destination, callback) => {
    if (!fs.existsSync(source) || (isIos() && fs.existsSync(destination))) {
      return callback(isIos() ? IOS_LOCALIZED_ERROR : 'open failed: ENOENT');
    }
    fs.writeFileSync(destination, '');
    if (!appendToDisk(destination, fs.readFileSync(source))) {
      return callback(isIos() ? IOS_LOCALIZED_ERROR : ANDROID_DISK_FULL);
    }
    callback(null);
  },
  readFile: async (path, encoding) =>
    fs.readFileSync(
      path.replace('bundle-assets:/', disk.bundleDirectory),
      encoding,
    ),
  writeFile: async (path, encoding, data, _shouldTransform, shouldAppend) => {
    if (!shouldAppend) {
      fs.writeFileSync(path, '');
    }
    if (encoding === 'uri') {
      writeStream(path, fs.readFileSync(data));
    } else if (!appendToDisk(path, Buffer.from(data, encoding))) {
      throw new Error(isIos() ? IOS_DISK_FULL : ANDROID_DISK_FULL);
    }
  },
  slice: async (source, destination, start, end) => {
    const bytes = fs.readFileSync(source);
    if (isIos() && start > bytes.length) {
      throw new Error(`start must be at most ${bytes.length}, got ${start}`);
    }
    fs.writeFileSync(destination, '');
    writeStream(destination, bytes.subarray(start, end));
  },
};
