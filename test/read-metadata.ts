import {readPhotoMetadata} from '../imaging/readPhotoMetadata';
import {createFileStoreFake, writeTemporaryFile} from './file-store-fake';
import {createJpeg} from './fixtures/containers';

/** Reads the PhotoMetadata of a file that holds bytes. */
export const readMetadata = (bytes, fileStore = createFileStoreFake()) =>
  readPhotoMetadata(fileStore, writeTemporaryFile(bytes));

/** Reads the ExifData of a JPEG that holds segments. */
export const readSegmentExif = async (...segments) =>
  (await readMetadata(createJpeg({segments}))).exif;

/** A FileStore that appends the length of each read to readLengths. */
export const createRecordingFileStore = () => {
  const fileStore = createFileStoreFake();
  const readLengths = [];
  const readBytes = (uri, range) => {
    readLengths.push(range.end - range.start);
    return fileStore.readBytes(uri, range);
  };
  return {...fileStore, readBytes, readLengths};
};
