import {readPhotoMetadata} from '../../imaging/readPhotoMetadata';
import type {Analyzer} from '../../services/Analyzer';
import {writeBlob} from './blobStorage';
import {compositeOnWhite, drawImageFile, encodeCanvas} from './canvas';
import {getConfig} from './config';
import {detectObjects} from './detectObjects';
import {fileStore} from './fileStore';
import {recognizeText} from './recognizeText';

export const analyzer: Analyzer = {
  detectObjects: async uri => getConfig().detections ?? detectObjects(uri),
  recognizeText: async uri => getConfig().textLines ?? recognizeText(uri),
  readExif: uri => readPhotoMetadata(fileStore, uri),
  downscale: async (uri, maxLongSide, output) => {
    const context = await drawImageFile(uri, maxLongSide);
    compositeOnWhite(context);
    await writeBlob(output.uri, await encodeCanvas(context, output.format));
  },
};
