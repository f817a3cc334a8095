import {AppError} from '../services/AppError';
import type {BufferedReader} from './bufferedReader';
import {detectFormat} from './detectFormat';
import {readHeicContainer} from './heic/readHeicContainer';
import {readJpegContainer} from './jpeg/readJpegContainer';
import {readPngContainer} from './png/readPngContainer';
import type {Container} from './types';

const CONTAINER_READERS = {
  JPEG: readJpegContainer,
  PNG: readPngContainer,
  HEIC: readHeicContainer,
};

/** Rejects with an AppError if the file is unsupported, truncated or damaged. */
export const readContainer = async (
  reader: BufferedReader,
): Promise<Container> => {
  const format = await detectFormat(reader);
  const container = await CONTAINER_READERS[format](reader);
  const {width, height} = container.header;
  if (width === 0 || height === 0) {
    throw new AppError(
      'damagedFile',
      `width and height must be positive, got ${width} and ${height}`,
    );
  }
  return container;
};
