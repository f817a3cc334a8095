import type {Services} from '../../services/Services';
import {createAnalyticsFake} from '../analytics-fake';
import {analyzer} from './analyzer';
import {CssGradient} from './CssGradient';
import {downloadFile} from './downloadFile';
import {fileStore} from './fileStore';
import {fontLoader} from './fontLoader';
import {imageRenderer} from './imageRenderer';
import {injectFaults} from './injectFaults';
import {keyValueStore} from './keyValueStore';
import {permissions} from './permissions';
import {photoLibrary} from './photoLibrary';
import {WebcamViewfinder} from './WebcamViewfinder';

const shareFiles = async (uris: string[]) => {
  for (const uri of uris) {
    await downloadFile(uri);
  }
};

export const createServices = (): Services => ({
  analyticsClient: createAnalyticsFake(),
  analyzer: injectFaults('analyzer', analyzer),
  clipboard: {copyText: text => navigator.clipboard.writeText(text)},
  fileStore: injectFaults('fileStore', fileStore),
  fontLoader,
  haptics: {playTap: () => {}},
  imageRenderer: injectFaults('imageRenderer', imageRenderer),
  keyValueStore: injectFaults('keyValueStore', keyValueStore),
  permissions: injectFaults('permissions', permissions),
  photoLibrary: injectFaults('photoLibrary', photoLibrary),
  shareSheet: injectFaults('shareSheet', {shareFiles}),
  trackingIdProvider: {getTrackingId: async () => null},
  CameraViewfinder: WebcamViewfinder,
  LinearGradient: CssGradient,
});
