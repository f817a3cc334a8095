import {pathToFileURL} from 'node:url';
import {createCameraJpeg} from '../../test/fixtures/metadata';
import {disk, seedFile} from '../../test/native/disk';
import {nativeModules, PLATFORMS, simulatePhone} from '../../test/native/phone';
import {createFileStore} from '../files/fileStore';
import {createAnalyzer} from './analyzer';

const {ImageAnalyzer} = nativeModules;
const URI = 'file:///photo.jpg';
const OUTPUT = {uri: 'file:///copy.jpg', format: 'jpeg'};
const VISION_SPACE = {width: 1, height: 1, isOriginAtBottom: true};
const ML_KIT_SPACE = {width: 800, height: 400, isOriginAtBottom: false};
const DOG = {identifier: 'dog', confidence: 0.9};

let analyzer;

beforeEach(() => {
  simulatePhone('ios');
  analyzer = createAnalyzer(createFileStore());
});

it.each([
  ['Vision', VISION_SPACE, {x: 0.25, y: 0.625, width: 0.5, height: 0.25}],
  ['ML Kit', ML_KIT_SPACE, {x: 200, y: 50, width: 400, height: 100}],
])(
  'converts a %s region to fractions from the top left',
  async (_name, coordinateSpace, rect) => {
    const scene = [{identifier: 'outdoor', confidence: 0.5}];
    ImageAnalyzer.detectObjects.mockResolvedValue({
      coordinateSpace,
      scene,
      regions: [{rect, classifications: [DOG]}],
    });

    expect(await analyzer.detectObjects(URI)).toEqual({
      scene,
      regions: [
        {box: {x: 0.25, y: 0.125, w: 0.5, h: 0.25}, classifications: [DOG]},
      ],
    });
  },
);

it('clips a region to the image', async () => {
  ImageAnalyzer.detectObjects.mockResolvedValue({
    coordinateSpace: ML_KIT_SPACE,
    regions: [{rect: {x: -80, y: 300, width: 480, height: 200}}],
  });

  const {regions} = await analyzer.detectObjects(URI);

  expect(regions[0].box).toEqual({x: 0, y: 0.75, w: 0.5, h: 0.25});
});

it('requests labels down to a confidence of 0.1', async () => {
  ImageAnalyzer.detectObjects.mockResolvedValue({scene: [], regions: []});

  await analyzer.detectObjects(URI);

  expect(ImageAnalyzer.detectObjects).toHaveBeenCalledWith(URI, 0.1);
});

const createCorners = (left, top, right, bottom) => [
  {x: left, y: top},
  {x: right, y: top},
  {x: right, y: bottom},
  {x: left, y: bottom},
];

it.each([
  ['Vision', VISION_SPACE, createCorners(-0.25, 0.875, 0.5, 0.75)],
  ['ML Kit', ML_KIT_SPACE, createCorners(-200, 50, 400, 100)],
])(
  'converts the corners of a %s line without clipping them',
  async (_name, coordinateSpace, corners) => {
    ImageAnalyzer.recognizeText.mockResolvedValue({
      coordinateSpace,
      lines: [{text: 'Exit', confidence: 0.8, corners}],
    });

    expect(await analyzer.recognizeText(URI)).toEqual([
      {
        text: 'Exit',
        confidence: 0.8,
        corners: createCorners(-0.25, 0.125, 0.5, 0.25),
      },
    ]);
  },
);

it('downscales at JPEG quality 98', async () => {
  ImageAnalyzer.downscale.mockResolvedValue(undefined);

  await analyzer.downscale(URI, 2048, OUTPUT);

  expect(ImageAnalyzer.downscale).toHaveBeenCalledWith(
    URI,
    2048,
    'file:///copy.jpg',
    'jpeg',
    98,
  );
});

it.each([
  ['downscale', 'unreadableFile', 'unreadableFile'],
  ['downscale', 'truncatedFile', 'truncatedFile'],
  ['downscale', 'lowStorage', 'lowStorage'],
  ['downscale', 'storageFailed', 'storageFailed'],
  ['downscale', 'EUNSPECIFIED', 'unknown'],
  ['detectObjects', 'outOfMemory', 'outOfMemory'],
  ['recognizeText', 'damagedFile', 'damagedFile'],
])(
  'in %s converts the native code %s to the AppError %s',
  async (method, nativeCode, code) => {
    ImageAnalyzer[method].mockRejectedValue({code: nativeCode});

    await expect(analyzer[method](URI, 2048, OUTPUT)).rejects.toMatchObject({
      name: 'AppError',
      code,
    });
  },
);

it.each(PLATFORMS)('reads metadata through the file store on %s', async os => {
  simulatePhone(os);
  const path = `${disk.documentDirectory}/original.jpg`;
  seedFile(path, createCameraJpeg());

  const {exif} = await createAnalyzer(createFileStore()).readExif(
    pathToFileURL(path).href,
  );

  expect(exif.model).toBe('Canon EOS R6');
});
