import {useRef, useState} from 'react';
import {useServices} from '../../helpers/services';
import type {CameraHandle} from '../../services/CameraViewfinder';

/** Takes at most one photo. The shutter is released again only by a failure. */
export const useCapture = (onCapture: (uri: string) => void) => {
  const {haptics} = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [captureState, setCaptureState] = useState<
    'idle' | 'capturing' | 'failed'
  >('idle');
  // Both taps of a double tap can arrive before the next render.
  const isCapturingRef = useRef(false);

  const capturePhoto = (isFlashOn: boolean) => {
    if (isCapturingRef.current || !cameraRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setCaptureState('capturing');
    haptics.playTap();
    cameraRef.current.capturePhoto({isFlashOn}).then(onCapture, () => {
      isCapturingRef.current = false;
      setCaptureState('failed');
    });
  };

  return {cameraRef, captureState, capturePhoto};
};
