import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {writeTemporaryFile} from './file-store-fake';
import {createCameraJpeg} from './fixtures/metadata';

/**
 * A CameraViewfinder with its controls. By default it is ready, and only the
 * back camera has a flash.
 */
export const createCameraFake = () => {
  let statusOverride = null;

  const Viewfinder = ({ref, position, isActive, onStatusChange}) => {
    useImperativeHandle(ref, () => ({capturePhoto: camera.capturePhoto}));

    useEffect(() => {
      camera.props = {position, isActive, onStatusChange};
      return () => {
        camera.props = null;
      };
    }, [position, isActive, onStatusChange]);

    useEffect(() => {
      const hasFlash = position === 'back';
      onStatusChange(
        statusOverride ?? {state: 'ready', hasFlash, canSwitchPosition: true},
      );
    }, [position, onStatusChange]);

    return <View testID="camera-viewfinder" />;
  };

  const camera = {
    Viewfinder,
    /** The mounted viewfinder's props, or null. */
    props: null,
    capturePhoto: jest.fn(async () =>
      writeTemporaryFile(createCameraJpeg(), 'capture.jpg'),
    ),

    /** Call it inside act() while the viewfinder is mounted. */
    setStatus(status) {
      statusOverride = status;
      camera.props?.onStatusChange(status);
    },
  };
  return camera;
};
