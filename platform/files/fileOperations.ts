import BlobUtil from 'react-native-blob-util';

const {fs} = BlobUtil;

export const getFileSize = async (path: string) => (await fs.stat(path)).size;

/** Detects the write errors that iOS ignores in slice and in appends from a file. */
export const assertFileSize = async (path: string, expectedSize: number) => {
  const size = await getFileSize(path);
  if (size !== expectedSize) {
    throw new Error(`${path} must have ${expectedSize} bytes, got ${size}`);
  }
};

export const removePath = async (path: string) => {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android also rejects for a missing path.
    if (await fs.exists(path)) {
      throw error;
    }
  }
};

export const createDirectory = async (path: string) => {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // Both platforms also reject for an existing directory.
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
};

export const listDirectory = async (path: string) =>
  (await fs.exists(path)) ? fs.ls(path) : [];

export const moveFile = async (sourcePath: string, destinationPath: string) => {
  if (!(await fs.exists(sourcePath))) {
    throw new Error(`sourcePath must exist, got ${sourcePath}`);
  }
  // iOS rejects for an existing destination.
  await removePath(destinationPath);
  await fs.mv(sourcePath, destinationPath);
};

/** Creates or replaces the file at path. If write fails, path is unchanged. */
export const replaceFile = async (
  path: string,
  write: (partialPath: string) => Promise<unknown>,
) => {
  const partialPath = `${path}.partial`;
  try {
    await removePath(partialPath);
    await write(partialPath);
    await moveFile(partialPath, path);
  } catch (error) {
    await removePath(partialPath);
    throw error;
  }
};
