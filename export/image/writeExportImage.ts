import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import {SRGB} from '../../analysis/metadata/colorSpace';
import {UPRIGHT_ORIENTATION} from '../../analysis/metadata/orientation';
import {IDENTITY_MATRIX} from '../../filters/colorMatrix';
import type {ColorMatrix} from '../../filters/types';
import {readPhotoMetadata} from '../../imaging/readPhotoMetadata';
import type {ImageOutput} from '../../services/ImageRenderer';
import type {Services} from '../../services/Services';
import type {MetadataPolicy} from '../types';
import {isSameFormat, replaceMetadata} from './replaceMetadata';

type ImageServices = Pick<Services, 'fileStore' | 'imageRenderer'>;

interface ExportImageRequest {
  sourceUri: string;
  output: ImageOutput;
  colorMatrix: ColorMatrix | null;
  metadataPolicy: MetadataPolicy;
}

const writeImage = async (
  {fileStore, imageRenderer}: ImageServices,
  {sourceUri, output, colorMatrix, metadataPolicy}: ExportImageRequest,
  renderedUri: string,
) => {
  const {imageInfo, exif} = await readPhotoMetadata(fileStore, sourceUri);
  const keptFields = {
    capture: metadataPolicy === 'stripAll' ? null : exif,
    position: metadataPolicy === 'keep' ? exif : null,
  };
  const matrix = colorMatrix ?? IDENTITY_MATRIX;
  const needsRendering =
    !isSameFormat(imageInfo.format, output.format) ||
    !isEqual(matrix, IDENTITY_MATRIX);

  if (needsRendering) {
    const {format} = output;
    await imageRenderer.renderImage(sourceUri, matrix, {
      uri: renderedUri,
      format,
    });
    await replaceMetadata(fileStore, renderedUri, output, {
      ...keptFields,
      orientation: UPRIGHT_ORIENTATION,
      colorSpace: SRGB,
    });
  } else if (metadataPolicy === 'keep') {
    await fileStore.copyFile(sourceUri, output.uri);
  } else {
    await replaceMetadata(fileStore, sourceUri, output, {
      ...keptFields,
      orientation: imageInfo.orientation,
      colorSpace: imageInfo.colorSpace,
    });
  }
};

/** Creates output.uri only once it is complete, and leaves no other file. */
export const writeExportImage = async (
  services: ImageServices,
  request: ExportImageRequest,
): Promise<void> => {
  const {fileStore} = services;
  const {uri, format} = request.output;
  const partialUri = `${uri}.partial`;
  const renderedUri = `${uri}.rendered`;
  try {
    const output = {uri: partialUri, format};
    await writeImage(services, {...request, output}, renderedUri);
    await fileStore.moveFile(partialUri, uri);
  } finally {
    // A failed removal must not replace the error that names the cause.
    await fileStore.removePath(partialUri).catch(noop);
    await fileStore.removePath(renderedUri).catch(noop);
  }
};
