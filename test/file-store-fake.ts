import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {FileStore} from '../services/FileStore';

export const readFileBytesSync = uri =>
  new Uint8Array(fs.readFileSync(fileURLToPath(uri)));

export const doesPathExist = uri => fs.existsSync(fileURLToPath(uri));

/** Returns the relative path of every file under directoryUri, sorted. */
export const listFilePaths = directoryUri => {
  const directory = fileURLToPath(directoryUri);
  return fs
    .readdirSync(directory, {recursive: true})
    .filter(entry => fs.statSync(path.join(directory, entry)).isFile())
    .sort();
};

export const createTemporaryDirectoryUri = () =>
  pathToFileURL(fs.mkdtempSync(`${global.TEMPORARY_DIRECTORY}${path.sep}`))
    .href;

/** Writes bytes to a new file outside any sandbox and returns its URI. */
export const writeTemporaryFile = (bytes, fileName = 'photo') => {
  const uri = `${createTemporaryDirectoryUri()}/${fileName}`;
  fs.writeFileSync(fileURLToPath(uri), bytes);
  return uri;
};

const readRange = (uri, {start, end}) =>
  readFileBytesSync(uri).slice(start, end);

/** A FileStore on two new temporary directories. */
export const createFileStoreFake = (): FileStore => ({
  documentDirectoryUri: createTemporaryDirectoryUri(),
  cacheDirectoryUri: createTemporaryDirectoryUri(),
  getFreeByteCount: async () => 10_000_000_000,
  getFileSize: async uri => fs.statSync(fileURLToPath(uri)).size,
  readBytes: async (uri, range) => readRange(uri, range),
  writeBytes: async (uri, bytes) => fs.writeFileSync(fileURLToPath(uri), bytes),
  appendBytes: async (uri, bytes) =>
    fs.appendFileSync(fileURLToPath(uri), bytes),
  appendFileRange: async (uri, sourceUri, range) =>
    fs.appendFileSync(fileURLToPath(uri), readRange(sourceUri, range)),
  copyFile: async (sourceUri, destinationUri) =>
    fs.copyFileSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
  moveFile: async (sourceUri, destinationUri) =>
    fs.renameSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
  createDirectory: async uri => {
    fs.mkdirSync(fileURLToPath(uri), {recursive: true});
  },
  listDirectory: async uri =>
    fs.existsSync(fileURLToPath(uri)) ? fs.readdirSync(fileURLToPath(uri)) : [],
  removePath: async uri =>
    fs.rmSync(fileURLToPath(uri), {recursive: true, force: true}),
  removeTemporaryFiles: jest.fn(async () => {}),
});
