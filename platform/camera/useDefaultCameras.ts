import {useEffect, useState} from 'react';
import {VisionCamera, type CameraDevice} from 'react-native-vision-camera';

interface DefaultCameras {
  state: 'loading' | 'loaded' | 'failed';
  back?: CameraDevice;
  front?: CameraDevice;
}

/** Unlike the library's useCameraDevice, tells loading from having no camera. */
export const useDefaultCameras = () => {
  const [cameras, setCameras] = useState<DefaultCameras>({state: 'loading'});

  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(factory =>
        setCameras({
          state: 'loaded',
          back: factory.getDefaultCamera('back'),
          front: factory.getDefaultCamera('front'),
        }),
      )
      .catch(() => setCameras({state: 'failed'}));
  }, []);

  return cameras;
};
