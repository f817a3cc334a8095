import {useRef, useState} from 'react';
import {useServices} from '../../helpers/services';
import {type ErrorCode, getErrorCode} from '../../services/AppError';
import type {CameraHandle} from '../../services/CameraViewfinder';

/** Takes at most one photo: only a failure enables the shutter again. */
export const useCapture = (onCapture: (uri: string) => void) => {
  const {haptics} = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  // Both taps of a double tap can arrive before the next render.
  const isCapturingRef = useRef(false);

  const handleFailure = (error: unknown) => {
    isCapturingRef.current = false;
    setIsCapturing(false);
    setErrorCode(getErrorCode(error));
  };

  const capturePhoto = (isFlashOn: boolean) => {
    if (isCapturingRef.current || !cameraRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setIsCapturing(true);
    setErrorCode(null);
    haptics.playTap();
    cameraRef.current.capturePhoto({isFlashOn}).then(onCapture, handleFailure);
  };

  return {cameraRef, isCapturing, errorCode, capturePhoto};
};
