import {
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type CSSProperties,
} from 'react';
import type {CameraViewfinderProps} from '../../services/CameraViewfinder';
import {writeTemporaryBlob} from './blobStorage';
import {drawToCanvas, encodeCanvas} from './canvas';
import {addConfigListener, getConfig} from './config';
import {applyFault} from './injectFaults';
import {useWebcam} from './useWebcam';

const FEED_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const captureFrame = async (feed: ImageBitmapSource | null) => {
  await applyFault('camera.capturePhoto');
  if (!feed) {
    throw new Error('capturePhoto was called without a camera feed');
  }
  const frame = await createImageBitmap(feed);
  const context = drawToCanvas(frame, frame);
  return writeTemporaryBlob(await encodeCanvas(context, 'jpeg'));
};

export const WebcamViewfinder = ({
  ref,
  position,
  isActive,
  onStatusChange,
}: CameraViewfinderProps) => {
  const {cameraStatus, cameraImageUrl} = useSyncExternalStore(
    addConfigListener,
    getConfig,
  );
  const videoRef = useRef<HTMLVideoElement>(null);
  const imageRef = useRef<HTMLImageElement>(null);
  const hasFeed = !cameraStatus || cameraStatus.state === 'ready';
  const webcamState = useWebcam(
    videoRef,
    isActive && hasFeed && !cameraImageUrl,
  );
  const state = cameraImageUrl ? 'ready' : webcamState;

  useEffect(() => {
    // As on most phones, only the back camera has a flash.
    const feedStatus =
      state === 'ready'
        ? {state, hasFlash: position === 'back', canSwitchPosition: true}
        : {state};
    onStatusChange(cameraStatus ?? feedStatus);
  }, [cameraStatus, state, position, onStatusChange]);

  useImperativeHandle(ref, () => ({
    capturePhoto: () => captureFrame(imageRef.current ?? videoRef.current),
  }));

  if (!hasFeed) {
    return null;
  }
  return cameraImageUrl ? (
    <img ref={imageRef} src={cameraImageUrl} alt="" style={FEED_STYLE} />
  ) : (
    <video ref={videoRef} autoPlay muted style={FEED_STYLE} />
  );
};
