import once from 'lodash/once';
import type {RawDetections} from '../../analysis/objects/types';
import {drawImageFile, getImageData} from './canvas';

interface DetectedObject {
  label: string;
  score: number;
  /** Fractions of the image. */
  boxRaw: [x: number, y: number, width: number, height: number];
}

const MODEL_INPUT_SIZE = 512;

const getWorker = once(
  () => new Worker('/detectorWorker.js', {type: 'module'}),
);

const runDetector = (imageData: ImageData) =>
  new Promise<DetectedObject[]>((resolve, reject) => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = ({data: {objects, error}}) =>
      error ? reject(new Error(error)) : resolve(objects);
    getWorker().postMessage(imageData, [port2]);
  });

/** CenterNet names 80 kinds of object, and no scenes. */
export const detectObjects = async (uri: string): Promise<RawDetections> => {
  const context = await drawImageFile(uri, MODEL_INPUT_SIZE);
  const objects = await runDetector(getImageData(context));
  return {
    scene: [],
    regions: objects.map(({label, score, boxRaw: [x, y, w, h]}) => ({
      box: {x, y, w, h},
      classifications: [{identifier: label, confidence: score}],
    })),
  };
};
