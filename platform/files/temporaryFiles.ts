import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {validate as isUuid} from 'uuid';
import {listDirectory, removePath} from './fileOperations';
import {SLICE_FILE_PREFIX} from './fileRanges';

const {dirs} = BlobUtil.fs;

// On Android, these two libraries write to the cache directory.
const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';
const CAMERA_FILE_PREFIX = 'VisionCamera_';

// The document picker puts each copy in a directory named with a UUID.
const isPickerEntry = (name: string) =>
  name.startsWith(IMAGE_PICKER_FILE_PREFIX) || isUuid(name);

const isTemporaryEntry = (name: string) =>
  isPickerEntry(name) ||
  name.startsWith(CAMERA_FILE_PREFIX) ||
  name.startsWith(SLICE_FILE_PREFIX);

const listCachePaths = async (isIncluded: (name: string) => boolean) => {
  const names = await listDirectory(dirs.CacheDir);
  return names.filter(isIncluded).map(name => `${dirs.CacheDir}/${name}`);
};

/** On iOS, the pickers and the camera write to tmp, which blob-util does not name. */
const listIosTemporaryPaths = async () => {
  const directory = dirs.DocumentDir.replace(/[^/]+$/, 'tmp');
  const names = await listDirectory(directory);
  return names.map(name => `${directory}/${name}`);
};

export const listPickerPaths = () => listCachePaths(isPickerEntry);

/** Never rejects: the next launch retries a path that cannot be removed now. */
export const removeTemporaryPaths = async (paths: string[]) => {
  await Promise.allSettled(paths.map(removePath));
};

export const removeTemporaryFiles = async () => {
  await removeTemporaryPaths(await listCachePaths(isTemporaryEntry));
  if (Platform.OS === 'ios') {
    await removeTemporaryPaths(await listIosTemporaryPaths());
  }
};
