import type {ColorMatrix} from '../../filters/types';
import type {ImageRenderer} from '../../services/ImageRenderer';
import {writeBlob} from './blobStorage';
import {
  compositeOnWhite,
  drawImageFile,
  encodeCanvas,
  getImageData,
} from './canvas';

const CHANNEL_COUNT = 4;
const MATRIX_COLUMN_COUNT = 5;

const applyColorMatrix = ({data}: ImageData, matrix: ColorMatrix) => {
  for (let offset = 0; offset < data.length; offset += CHANNEL_COUNT) {
    const red = data[offset];
    const green = data[offset + 1];
    const blue = data[offset + 2];
    const alpha = data[offset + 3];
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      const rowStart = channel * MATRIX_COLUMN_COUNT;
      data[offset + channel] =
        matrix[rowStart] * red +
        matrix[rowStart + 1] * green +
        matrix[rowStart + 2] * blue +
        matrix[rowStart + 3] * alpha +
        matrix[rowStart + 4] * 255;
    }
  }
};

export const imageRenderer: ImageRenderer = {
  renderImage: async (sourceUri, colorMatrix, {uri, format}) => {
    const context = await drawImageFile(sourceUri);
    if (format === 'jpeg') {
      compositeOnWhite(context);
    }
    const imageData = getImageData(context);
    applyColorMatrix(imageData, colorMatrix);
    context.putImageData(imageData, 0, 0);
    await writeBlob(uri, await encodeCanvas(context, format));
  },
};
