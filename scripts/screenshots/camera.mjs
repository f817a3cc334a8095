import {configureStandIns, pressButton} from '../preview/actions.mjs';
import {openCamera, pressRole, setFaults} from './actions.mjs';

export const captureCameraStates = async ({page, captureState, photos}) => {
  await openCamera(page, photos.main, {permissions: {camera: 'blocked'}});
  await captureState('camera-denied');
  await pressButton(page, 'Close');

  await configureStandIns(page, {permissions: {}});
  for (const [state, name] of [
    ['starting', 'starting'],
    ['unavailable', 'no-camera'],
    ['failed', 'failed-to-start'],
  ]) {
    await openCamera(page, photos.main, {cameraStatus: {state}});
    await captureState(`camera-${name}`);
    await pressButton(page, 'Close');
  }

  await openCamera(page, photos.main, {cameraStatus: undefined});
  await pressRole(page, 'switch', 'Flash');
  await captureState('camera-flash-on');
  await pressButton(page, 'Switch to the front camera');
  await captureState('camera-front-without-flash');

  await setFaults(page, {'camera.capturePhoto': {errorCode: 'unknown'}});
  await pressButton(page, 'Take photo');
  await captureState('camera-capture-failed');
  await setFaults(page, {'camera.capturePhoto': {hangs: true}});
  await pressButton(page, 'Take photo');
  await captureState('camera-capturing');

  await setFaults(page, {'analyzer.recognizeText': {hangs: true}});
  await pressButton(page, 'Cancel');
  await captureState('analyzing-discard-confirmation');
};
