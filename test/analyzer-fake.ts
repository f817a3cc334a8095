import {readPhotoMetadata} from '../imaging/readPhotoMetadata';
import {renderImageFile} from './render-image-file';

const RAW_DETECTIONS = {
  scene: [
    {identifier: 'outdoor', confidence: 0.8},
    {identifier: 'water_body', confidence: 0.4},
  ],
  regions: [
    {
      box: {x: 0.25, y: 0.25, w: 0.5, h: 0.5},
      classifications: [{identifier: 'dog', confidence: 0.9}],
    },
  ],
};

export const createFullWidthLine = (text, top) => ({
  text,
  confidence: 0.95,
  corners: [
    {x: 0.1, y: top},
    {x: 0.9, y: top},
    {x: 0.9, y: top + 0.05},
    {x: 0.1, y: top + 0.05},
  ],
});

// Two blocks, out of reading order as a platform may return them.
const TEXT_LINES = [
  createFullWidthLine('Open daily from 9 to 5', 0.7),
  createFullWidthLine('Harbour Museum', 0.1),
];

// A step's timeout timer would keep Jest alive while its call hangs.
const testFileEnd = new Promise((_resolve, reject) => {
  afterAll(() => reject(new Error('The test file has ended')));
});
testFileEnd.catch(() => {});

/**
 * An Analyzer with fixed detections and text, which a test can replace through
 * rawDetections and textLines. Metadata and downscaling are real.
 */
export const createAnalyzerFake = fileStore => {
  const behaviors = {};
  let hangingCalls = [];

  // Info and Metadata share readExif.
  const getCallName = step => (step === 'info' ? 'metadata' : step);

  const createCall = (callName, getResult) =>
    jest.fn(async (...args) => {
      if (behaviors[callName] === 'throw') {
        throw new Error(`The ${callName} call is set to throw`);
      }
      if (behaviors[callName] === 'hang') {
        await new Promise((resolve, reject) => {
          hangingCalls.push({callName, resolve});
          testFileEnd.catch(reject);
        });
      }
      return getResult(...args);
    });

  const analyzer = {
    rawDetections: RAW_DETECTIONS,
    textLines: TEXT_LINES,
    detectObjects: createCall('objects', () => analyzer.rawDetections),
    recognizeText: createCall('text', () => analyzer.textLines),
    readExif: createCall('metadata', uri => readPhotoMetadata(fileStore, uri)),
    downscale: createCall('downscale', (uri, maxLongSide, output) =>
      fileStore.writeBytes(
        output.uri,
        renderImageFile(uri, {
          format: output.format,
          isOpaque: true,
          maxLongSide,
        }),
      ),
    ),

    /**
     * Sets how later calls behave: 'succeed', 'throw' or 'hang'. step is
     * 'objects', 'text', 'info', 'metadata' or 'downscale'.
     */
    setBehavior(step, behavior) {
      behaviors[getCallName(step)] = behavior;
    },

    /** Lets the hanging calls of step, and its later calls, succeed. */
    releaseCalls(step) {
      analyzer.setBehavior(step, 'succeed');
      const isReleased = call => call.callName === getCallName(step);
      hangingCalls.filter(isReleased).forEach(call => call.resolve());
      hangingCalls = hangingCalls.filter(call => !isReleased(call));
    },
  };
  return analyzer;
};
