import BlobUtil from 'react-native-blob-util';
import type {FileStore} from '../../services/FileStore';
import {getFreeByteCount, runWrite} from './diskSpace';
import {appendFileBytes, writeFileBytes} from './fileBytes';
import {
  createDirectory,
  getFileSize,
  listDirectory,
  moveFile,
  removePath,
  replaceFile,
} from './fileOperations';
import {appendFileRange, readFileRange} from './fileRanges';
import {convertPathToUri, convertUriToPath} from './fileUri';
import {removeTemporaryFiles} from './temporaryFiles';

const {fs} = BlobUtil;

export const createFileStore = (): FileStore => ({
  // AppDelegate and AndroidManifest.xml exclude this directory from backups.
  documentDirectoryUri: convertPathToUri(fs.dirs.DocumentDir),
  cacheDirectoryUri: convertPathToUri(fs.dirs.CacheDir),
  getFreeByteCount,
  getFileSize: async uri => getFileSize(convertUriToPath(uri)),
  readBytes: async (uri, range) => readFileRange(convertUriToPath(uri), range),
  writeBytes: (uri, bytes) =>
    runWrite(() =>
      replaceFile(convertUriToPath(uri), path => writeFileBytes(path, bytes)),
    ),
  appendBytes: (uri, bytes) =>
    runWrite(() => appendFileBytes(convertUriToPath(uri), bytes)),
  appendFileRange: (uri, sourceUri, range) =>
    runWrite(() =>
      appendFileRange(
        convertUriToPath(uri),
        convertUriToPath(sourceUri),
        range,
      ),
    ),
  copyFile: (sourceUri, destinationUri) =>
    runWrite(() =>
      replaceFile(convertUriToPath(destinationUri), path =>
        fs.cp(convertUriToPath(sourceUri), path),
      ),
    ),
  moveFile: (sourceUri, destinationUri) =>
    runWrite(() =>
      moveFile(convertUriToPath(sourceUri), convertUriToPath(destinationUri)),
    ),
  createDirectory: uri =>
    runWrite(() => createDirectory(convertUriToPath(uri))),
  listDirectory: async uri => listDirectory(convertUriToPath(uri)),
  removePath: async uri => removePath(convertUriToPath(uri)),
  removeTemporaryFiles,
});
