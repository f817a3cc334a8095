import {analyticsUrl} from '../app.json';
import type {Services} from '../services/Services';
import {createAnalyticsClient} from './analyticsClient';
import {createAnalyzer} from './analyzer/analyzer';
import {imageRenderer} from './analyzer/imageRenderer';
import {CameraViewfinder} from './camera/CameraViewfinder';
import {clipboard} from './clipboard';
import {createFileStore} from './files/fileStore';
import {fontLoader} from './fontLoader';
import {haptics} from './haptics';
import {keyValueStore} from './keyValueStore';
import {LinearGradient} from './LinearGradient';
import {permissions} from './permissions';
import {pickOriginalFile} from './photos/pickOriginalFile';
import {pickPhoto} from './photos/pickPhoto';
import {savePhoto} from './photos/savePhoto';
import {shareSheet} from './shareSheet';
import {trackingIdProvider} from './trackingIdProvider';

export const createServices = (): Services => {
  const fileStore = createFileStore();
  return {
    analyticsClient: createAnalyticsClient(analyticsUrl),
    analyzer: createAnalyzer(fileStore),
    clipboard,
    fileStore,
    fontLoader,
    haptics,
    imageRenderer,
    keyValueStore,
    permissions,
    photoLibrary: {pickPhoto, pickOriginalFile, savePhoto},
    shareSheet,
    trackingIdProvider,
    CameraViewfinder,
    LinearGradient,
  };
};
