import path from 'node:path';
import {readPhotoMetadata} from '../imaging/readPhotoMetadata';
import {AppError} from '../services/AppError';
import {
  createTemporaryDirectoryUri,
  listFilePaths,
  readFileBytesSync,
  writeTemporaryFile,
} from '../test/file-store-fake';
import {decodePixels} from '../test/fixtures/images';
import {createCameraJpeg} from '../test/fixtures/metadata';
import {createPixels, getPixelColor} from '../test/fixtures/pixels';
import {ANALYSIS, REPORT} from '../test/fixtures/report';
import {readPdfPages} from '../test/read-pdf';
import {createServicesFake} from '../test/services-fake';
import {buildCleanCopy, buildExportFiles} from './buildExportFiles';
import {getDefaultExportOptions} from './defaultOptions';

const PHOTO_NAME = 'stillscope-3f9a1c-photo.jpg';
const PDF_NAME = 'stillscope-3f9a1c-report.pdf';
const JSON_NAME = 'stillscope-3f9a1c-report.json';

let services;
let analysis;
let outputDirectoryUri;

beforeEach(() => {
  const originalUri = writeTemporaryFile(
    createCameraJpeg({
      pixels: createPixels(64, 48, () => [0, 0, 0]),
      position: {latitude: 48.5, longitude: 2.25},
    }),
  );
  services = createServicesFake();
  analysis = {...ANALYSIS, originalUri, analysisCopyUri: originalUri};
  outputDirectoryUri = createTemporaryDirectoryUri();
});

const exportFiles = (options, requestFields) =>
  buildExportFiles(services, {
    analysis,
    report: REPORT,
    options: {...getDefaultExportOptions(analysis), ...options},
    includeReport: true,
    outputDirectoryUri,
    onStageChange: () => {},
    ...requestFields,
  });

it.each([
  ['pdf', [PHOTO_NAME, PDF_NAME]],
  ['json', [PHOTO_NAME, JSON_NAME]],
  ['both', [PHOTO_NAME, JSON_NAME, PDF_NAME]],
])(
  'leaves only the final files for the format %s',
  async (reportFormat, expected) => {
    await exportFiles({reportFormat});
    expect(listFilePaths(outputDirectoryUri)).toEqual(expected);
  },
);

it('returns the URI of each file', async () => {
  const {imageUri, reportUris} = await exportFiles({reportFormat: 'both'});
  const fileNames = [imageUri, ...reportUris].map(uri => path.basename(uri));
  expect(fileNames).toEqual([PHOTO_NAME, PDF_NAME, JSON_NAME]);
});

it('writes only the image without includeReport', async () => {
  await exportFiles({imageFormat: 'png'}, {includeReport: false});
  expect(listFilePaths(outputDirectoryUri)).toEqual([
    'stillscope-3f9a1c-photo.png',
  ]);
});

it('reports the image stage, then the report stage', async () => {
  const onStageChange = jest.fn();
  await exportFiles({}, {onStageChange});
  expect(onStageChange.mock.calls).toEqual([['image'], ['report']]);
});

it.each([
  [true, [255, 255, 255]],
  [false, [0, 0, 0]],
])(
  'exports inverted black with applyFilter %p as %j',
  async (applyFilter, expected) => {
    analysis.filterId = 'invert';
    const {imageUri} = await exportFiles({applyFilter});
    const pixels = decodePixels(readFileBytesSync(imageUri));
    expect(getPixelColor(pixels, 0, 0)).toEqual(expected);
  },
);

it('copies the original for a filter at intensity 0', async () => {
  Object.assign(analysis, {filterId: 'invert', filterIntensity: 0});
  const {imageUri} = await exportFiles({stripGps: false});
  expect(readFileBytesSync(imageUri)).toEqual(
    readFileBytesSync(analysis.originalUri),
  );
});

it.each([
  [true, null],
  [false, 48.5],
])(
  'gives the image with stripGps %p the latitude %p',
  async (stripGps, expected) => {
    const {imageUri} = await exportFiles({stripGps});
    const {exif} = await readPhotoMetadata(services.fileStore, imageUri);
    expect(exif.latitude).toBe(expected);
  },
);

it.each([
  [true, []],
  [
    false,
    [
      '48.85837° N, 2.29448° E',
      '35 m',
      'GPS',
      'GPSLatitude',
      '48.85837',
      'Paris',
    ],
  ],
])(
  'gives the PDF with stripGps %p the location lines %j',
  async (stripGps, expected) => {
    const {reportUris} = await exportFiles({stripGps});
    const pages = await readPdfPages(readFileBytesSync(reportUris[0]));
    const texts = pages.flat().map(({text}) => text);
    expect(
      texts.filter(text => /48\.8|35 m|GPS|Paris|location/.test(text)),
    ).toEqual(expected);
  },
);

it('rejects with the cause of a failed downscale', async () => {
  services.analyzer.downscale = () =>
    Promise.reject(new AppError('lowStorage', 'disk is full'));
  await expect(exportFiles()).rejects.toMatchObject({code: 'lowStorage'});
});

it('builds a clean copy that discloses nothing', async () => {
  const uri = await buildCleanCopy(services, {analysis, outputDirectoryUri});
  const {exif} = await readPhotoMetadata(services.fileStore, uri);
  expect(exif.disclosures).toEqual([]);
});
