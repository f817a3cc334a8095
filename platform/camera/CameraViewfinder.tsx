import {useEffect, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import type {CameraViewfinderProps} from '../../services/CameraViewfinder';
import {runWrite} from '../files/diskSpace';
import {convertPathToUri} from '../files/fileUri';
import {useDefaultCameras} from './useDefaultCameras';

type SessionState = 'starting' | 'started' | 'failed';

export const CameraViewfinder = ({
  ref,
  position,
  isActive,
  onStatusChange,
}: CameraViewfinderProps) => {
  const cameras = useDefaultCameras();
  const device = cameras[position] ?? cameras.back ?? cameras.front;
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const [sessionState, setSessionState] = useState<SessionState>('starting');

  useEffect(() => {
    if (cameras.state === 'failed' || sessionState === 'failed') {
      onStatusChange({state: 'failed'});
    } else if (cameras.state === 'loaded' && !device) {
      onStatusChange({state: 'unavailable'});
    } else if (sessionState === 'started' && device) {
      onStatusChange({
        state: 'ready',
        hasFlash: device.hasFlash,
        canSwitchPosition: Boolean(cameras.back && cameras.front),
      });
    } else {
      onStatusChange({state: 'starting'});
    }
  }, [cameras, device, sessionState, onStatusChange]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async ({isFlashOn}) => {
      const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';
      const {filePath} = await runWrite(
        () => photoOutput.capturePhotoToFile({flashMode}, {}),
        'unknown',
      );
      return convertPathToUri(filePath);
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      mirrorMode="off"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setSessionState('started')}
      onError={() => setSessionState('failed')}
    />
  );
};
