import {useEffect, useState, type RefObject} from 'react';
import type {CameraStatus} from '../../services/CameraViewfinder';

const stopStream = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

/** Plays the webcam in the video element while isEnabled, and returns its state. */
export const useWebcam = (
  videoRef: RefObject<HTMLVideoElement | null>,
  isEnabled: boolean,
) => {
  const [state, setState] = useState<CameraStatus['state']>('starting');

  useEffect(() => {
    const video = videoRef.current;
    if (!isEnabled || !video) {
      return;
    }
    video.onplaying = () => setState('ready');
    const streamPromise = navigator.mediaDevices
      .getUserMedia({video: {width: 1920, height: 1080}})
      .catch((error: DOMException) => {
        setState(error.name === 'NotFoundError' ? 'unavailable' : 'failed');
        return null;
      });
    streamPromise.then(stream => {
      video.srcObject = stream;
    });
    return () => {
      streamPromise.then(stream => stream && stopStream(stream));
    };
  }, [videoRef, isEnabled]);

  return state;
};
