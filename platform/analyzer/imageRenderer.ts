import {NativeImageAnalyzer} from '@stillscope/image-analyzer';
import type {ImageRenderer} from '../../services/ImageRenderer';
import {throwAnalyzerError} from './analyzerError';

const JPEG_QUALITY = 95;

export const imageRenderer: ImageRenderer = {
  renderImage: (sourceUri, colorMatrix, output) =>
    NativeImageAnalyzer.renderImage(
      sourceUri,
      colorMatrix,
      output.uri,
      output.format,
      JPEG_QUALITY,
    ).catch(throwAnalyzerError),
};
