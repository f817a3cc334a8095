import type {PhotoLibrary} from '../../services/PhotoLibrary';
import {writeTemporaryBlob} from './blobStorage';
import {getConfig} from './config';
import {downloadFile} from './downloadFile';

// One input for the page's lifetime: a collected input would lose its events.
const input = document.createElement('input');
input.type = 'file';
input.accept = 'image/*,.heic,.heif';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    input.value = '';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

const pickFile = async (mayHideLocation: boolean) => {
  const file = await chooseFile();
  return file ? {uri: await writeTemporaryBlob(file), mayHideLocation} : null;
};

export const photoLibrary: PhotoLibrary = {
  pickPhoto: () => pickFile(getConfig().mayHideLocation ?? false),
  pickOriginalFile: () => pickFile(false),
  savePhoto: downloadFile,
};
