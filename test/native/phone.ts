// Registers native modules so that each library's own JavaScript runs. Import
// this file before any file from platform/.
import {randomBytes} from 'node:crypto';
import {NativeModules, Platform} from 'react-native';
import {blobUtilModule} from './blob-util-module';
import {resetDisk} from './disk';

// Nitro objects are not in NativeModules.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: jest.fn(),
  VisionCamera: {createDeviceFactory: jest.fn()},
}));

const mockedMethods = [];

const createModuleMock = (...methodNames) => {
  const methods = methodNames.map(name => [name, jest.fn()]);
  mockedMethods.push(...methods.map(([, method]) => method));
  return {
    getConstants: () => ({}),
    addListener: () => {},
    removeListeners: () => {},
    ...Object.fromEntries(methods),
  };
};

export const nativeModules = {
  ImageAnalyzer: createModuleMock(
    'detectObjects',
    'recognizeText',
    'downscale',
    'renderImage',
  ),
  ImagePicker: createModuleMock('launchImageLibrary'),
  ReactNativeBlobUtil: blobUtilModule,
  RNCAsyncStorage: createModuleMock(
    'getAllKeys',
    'multiGet',
    'multiSet',
    'multiRemove',
  ),
  RNCCameraRoll: createModuleMock('saveToCameraRoll'),
  RNCCameraRollPermission: createModuleMock(),
  RNCClipboard: createModuleMock('setString'),
  RNDocumentPicker: createModuleMock('pick', 'keepLocalCopy'),
  RNGetRandomValues: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
  RNHapticFeedback: createModuleMock('trigger'),
  RNPermissions: createModuleMock('check', 'request', 'openSettings'),
  RNShare: createModuleMock('open', 'isBase64File'),
  TrackingId: createModuleMock('getTrackingId'),
};
Object.assign(NativeModules, nativeModules);

export const PLATFORMS = ['ios', 'android'];

/** Selects a platform, with an empty sandbox and no programmed native results. */
export const simulatePhone = (os, androidApiLevel = 36) => {
  Platform.OS = os;
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(os === 'ios' ? '18.0' : androidApiLevel);
  mockedMethods.forEach(method => method.mockReset());
  resetDisk();
};
