import {NativeImageAnalyzer} from '@stillscope/image-analyzer';
import {MIN_CONFIDENCE} from '../../analysis/objects/buildDetections';
import {readPhotoMetadata} from '../../imaging/readPhotoMetadata';
import type {Analyzer} from '../../services/Analyzer';
import type {FileStore} from '../../services/FileStore';
import {throwAnalyzerError} from './analyzerError';
import {convertPoint, convertRect} from './coordinates';

const JPEG_QUALITY = 98;

const detectObjects: Analyzer['detectObjects'] = async uri => {
  const {coordinateSpace, scene, regions} =
    await NativeImageAnalyzer.detectObjects(uri, MIN_CONFIDENCE).catch(
      throwAnalyzerError,
    );
  return {
    scene,
    regions: regions.map(({rect, classifications}) => ({
      box: convertRect(rect, coordinateSpace),
      classifications,
    })),
  };
};

const recognizeText: Analyzer['recognizeText'] = async uri => {
  const {coordinateSpace, lines} =
    await NativeImageAnalyzer.recognizeText(uri).catch(throwAnalyzerError);
  return lines.map(({text, confidence, corners}) => {
    const [topLeft, topRight, bottomRight, bottomLeft] = corners.map(corner =>
      convertPoint(corner, coordinateSpace),
    );
    return {
      text,
      confidence,
      corners: [topLeft, topRight, bottomRight, bottomLeft],
    };
  });
};

const downscale: Analyzer['downscale'] = (uri, maxLongSide, output) =>
  NativeImageAnalyzer.downscale(
    uri,
    maxLongSide,
    output.uri,
    output.format,
    JPEG_QUALITY,
  ).catch(throwAnalyzerError);

export const createAnalyzer = (fileStore: FileStore): Analyzer => ({
  detectObjects,
  recognizeText,
  readExif: uri => readPhotoMetadata(fileStore, uri),
  downscale,
});
