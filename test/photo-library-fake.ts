import {readFileBytesSync, writeTemporaryFile} from './file-store-fake';

/** A PhotoLibrary whose pickers return the queued photos, and then cancel. */
export const createPhotoLibraryFake = () => {
  const queuedPhotos = [];
  const savedPhotos = [];
  const takeQueuedPhoto = async () => queuedPhotos.shift() ?? null;
  return {
    /** One {uri, bytes} for each savePhoto call. */
    savedPhotos,
    pickPhoto: jest.fn(takeQueuedPhoto),
    pickOriginalFile: jest.fn(takeQueuedPhoto),
    savePhoto: jest.fn(async uri => {
      savedPhotos.push({uri, bytes: readFileBytesSync(uri)});
    }),

    /** Returns the PickedPhoto that a later pick resolves to. */
    queuePhoto(bytes, {mayHideLocation = false} = {}) {
      const photo = {uri: writeTemporaryFile(bytes), mayHideLocation};
      queuedPhotos.push(photo);
      return photo;
    },
  };
};
