import fs from 'node:fs';
import {basename} from 'node:path';
import {pathToFileURL} from 'node:url';
import {deflateSync} from 'node:zlib';
import {
  createChunk,
  createJpeg,
  createPng,
  toLatin1,
} from '../test/fixtures/containers';
import {FONT_PATHS} from '../test/fixtures/fonts';
import {
  createCameraJpeg,
  createExifSegment,
  createIptcSegment,
  createTiff,
  createXmpSegment,
} from '../test/fixtures/metadata';
import {simulateHermesGlobals} from '../test/native/hermes-globals';

const TEXT = 'Café Москва';

const createExifJpeg = image =>
  createJpeg({segments: [createExifSegment(createTiff({image}))]});

const PHOTOS_BY_TAG = {
  'EXIF:Artist': createExifJpeg({Artist: toLatin1(Buffer.from(TEXT))}),
  'EXIF:XPTitle': createExifJpeg({XPTitle: [...Buffer.from(TEXT, 'utf16le')]}),
  'IPTC:City': createJpeg({segments: [createIptcSegment([90, TEXT])]}),
  'XMP:Label': createJpeg({
    segments: [createXmpSegment(`<app:Label>${TEXT}</app:Label>`)],
  }),
  'PNG:Title': createPng({
    chunks: [createChunk('iTXt', 'Title\0\x01\0\0\0', deflateSync(TEXT))],
  }),
};
const CAMERA_JPEG = createCameraJpeg({position: {latitude: 48, longitude: 2}});

// The fixtures above need Node's globals, and the modules below must load without them.
simulateHermesGlobals();
jest.resetModules();
const {disk, seedFile} = require('../test/native/disk');
const {nativeModules, simulatePhone} = require('../test/native/phone');
require('./polyfills');
const {buildExportFiles} = require('../export/buildExportFiles');
const {createServices} = require('./createServices');

let services;

const seedPhoto = bytes => {
  const path = `${disk.documentDirectory}/original`;
  seedFile(path, bytes);
  return pathToFileURL(path).href;
};

beforeEach(() => {
  simulatePhone('ios');
  services = createServices();
});

it("defines the fill style that ui-lib's overlays read", () => {
  expect(require('react-native').StyleSheet.absoluteFillObject).toEqual({
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
  });
});

it('generates a version 4 UUID', () => {
  const {v4: createUuid, version: getVersion} = require('uuid');

  expect(getVersion(createUuid())).toBe(4);
});

it.each(Object.keys(PHOTOS_BY_TAG))(
  'decodes non-ASCII text in %s',
  async tag => {
    const {exif} = await services.analyzer.readExif(
      seedPhoto(PHOTOS_BY_TAG[tag]),
    );

    expect(exif.allTags).toMatchObject({[tag]: 'Café Москва'});
  },
);

describe('export', () => {
  const exportPhoto = async reportFormat => {
    const uri = seedPhoto(CAMERA_JPEG);
    const metadata = await services.analyzer.readExif(uri);
    return buildExportFiles(services, {
      analysis: {
        id: 'a1b2c3',
        createdAt: '2024-07-16T12:00:00.000Z',
        displaySize: {width: 64, height: 48},
        originalUri: uri,
        analysisCopyUri: uri,
        filterId: null,
      },
      report: {
        ...metadata,
        textBlocks: [{text: TEXT, confidence: 1, order: 0}],
      },
      options: {imageFormat: 'jpeg', stripGps: true, reportFormat},
      includeReport: true,
      outputDirectoryUri: services.fileStore.cacheDirectoryUri,
      onStageChange: () => {},
    });
  };

  it('writes an image with its camera and without its position', async () => {
    const {imageUri} = await exportPhoto('json');

    const {exif} = await services.analyzer.readExif(imageUri);
    expect(exif).toMatchObject({
      model: 'Canon EOS R6',
      positionStatus: 'absent',
    });
  });

  it('writes a JSON report in UTF-8', async () => {
    const {reportUris} = await exportPhoto('json');

    const report = JSON.parse(fs.readFileSync(new URL(reportUris[0]), 'utf8'));
    expect(report.textBlocks[0].text).toBe('Café Москва');
  });

  it('writes a PDF report that embeds both bundled fonts', async () => {
    Object.values(FONT_PATHS).forEach(path =>
      fs.copyFileSync(path, `${disk.bundleDirectory}/${basename(path)}`),
    );
    nativeModules.ImageAnalyzer.downscale.mockImplementation(
      async (uri, _maxLongSide, outputUri) =>
        fs.copyFileSync(new URL(uri), new URL(outputUri)),
    );

    const {reportUris} = await exportPhoto('pdf');

    const pdf = fs.readFileSync(new URL(reportUris[0]), 'latin1');
    expect(pdf.match(/(?<=FontName \/)Inter-\w+/g)).toEqual([
      'Inter-Regular',
      'Inter-SemiBold',
    ]);
  });
});
