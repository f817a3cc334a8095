import fs from 'node:fs';
import path from 'node:path';
import {View} from 'react-native';
import {createAnalyticsFake} from '../dev/analytics-fake';
import {createAnalyzerFake} from './analyzer-fake';
import {createCameraFake} from './camera-fake';
import {createFileStoreFake, readFileBytesSync} from './file-store-fake';
import {FONT_PATHS} from './fixtures/fonts';
import {createImageRendererFake} from './image-renderer-fake';
import {createKeyValueStoreFake} from './key-value-store-fake';
import {createPermissionsFake} from './permissions-fake';
import {createPhotoLibraryFake} from './photo-library-fake';

const loadPdfFont = async weight =>
  new Uint8Array(fs.readFileSync(FONT_PATHS[weight]));

const createClipboardFake = () => {
  const clipboard = {
    text: null,
    copyText: jest.fn(text => {
      clipboard.text = text;
    }),
  };
  return clipboard;
};

const createShareSheetFake = () => {
  const shareSheet = {
    /** One {uri, name, bytes} for each file of the most recent share. */
    sharedFiles: [],
    shareFiles: jest.fn(async uris => {
      shareSheet.sharedFiles = uris.map(uri => ({
        uri,
        name: path.basename(uri),
        bytes: readFileBytesSync(uri),
      }));
    }),
  };
  return shareSheet;
};

const LinearGradient = ({style}) => <View style={style} />;

/** Every service as a fake. The extra camera field controls CameraViewfinder. */
export const createServicesFake = ({
  fileStore = createFileStoreFake(),
  ...overrides
} = {}) => {
  const camera = createCameraFake();
  return {
    analyticsClient: createAnalyticsFake(),
    analyzer: createAnalyzerFake(fileStore),
    camera,
    clipboard: createClipboardFake(),
    fileStore,
    fontLoader: {loadPdfFont},
    haptics: {playTap: jest.fn()},
    imageRenderer: createImageRendererFake(fileStore),
    keyValueStore: createKeyValueStoreFake(),
    permissions: createPermissionsFake(),
    photoLibrary: createPhotoLibraryFake(),
    shareSheet: createShareSheetFake(),
    trackingIdProvider: {getTrackingId: jest.fn(async () => 'tracking-id')},
    CameraViewfinder: camera.Viewfinder,
    LinearGradient,
    ...overrides,
  };
};
