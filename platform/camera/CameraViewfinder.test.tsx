import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {disk} from '../../test/native/disk';
import {simulatePhone} from '../../test/native/phone';
import {CameraViewfinder} from './CameraViewfinder';

const {usePhotoOutput, VisionCamera} = jest.requireMock(
  'react-native-vision-camera',
);

const BACK_CAMERA = {id: 'back', hasFlash: true};
const FRONT_CAMERA = {id: 'front', hasFlash: false};
const capturePhotoToFile = jest.fn();
const onStatusChange = jest.fn();
const cameraRef = createRef();

const setCameras = cameras =>
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => cameras[position],
  });

const createViewfinder = props => (
  <CameraViewfinder
    ref={cameraRef}
    position="back"
    isActive
    onStatusChange={onStatusChange}
    {...props}
  />
);

const renderViewfinder = async props => {
  render(createViewfinder(props));
  await act(async () => {});
};

const startSession = () => act(() => screen.root.props.onStarted());
const getStatus = () => onStatusChange.mock.lastCall[0];

beforeEach(() => {
  simulatePhone('android');
  setCameras({back: BACK_CAMERA, front: FRONT_CAMERA});
  usePhotoOutput.mockReturnValue({capturePhotoToFile});
  capturePhotoToFile.mockResolvedValue({filePath: '/app data/photo.jpg'});
  onStatusChange.mockClear();
});

it('reports starting while the cameras load', async () => {
  VisionCamera.createDeviceFactory.mockReturnValue(new Promise(() => {}));

  await renderViewfinder();

  expect(getStatus()).toEqual({state: 'starting'});
});

it('reports starting until the session runs', async () => {
  await renderViewfinder();

  expect(getStatus()).toEqual({state: 'starting'});
});

it('reports ready once the session runs', async () => {
  await renderViewfinder();

  startSession();

  expect(getStatus()).toEqual({
    state: 'ready',
    hasFlash: true,
    canSwitchPosition: true,
  });
});

it('reports the missing flash after a switch to the front camera', async () => {
  await renderViewfinder();
  startSession();

  screen.rerender(createViewfinder({position: 'front'}));

  expect(getStatus()).toMatchObject({state: 'ready', hasFlash: false});
});

it('uses the only camera for either position', async () => {
  setCameras({front: FRONT_CAMERA});
  await renderViewfinder({position: 'back'});

  startSession();

  expect(getStatus()).toEqual({
    state: 'ready',
    hasFlash: false,
    canSwitchPosition: false,
  });
});

it('reports unavailable without a camera', async () => {
  setCameras({});

  await renderViewfinder();

  expect(getStatus()).toEqual({state: 'unavailable'});
});

it('reports failed if the cameras cannot be listed', async () => {
  VisionCamera.createDeviceFactory.mockRejectedValue(
    new Error('CameraX failed'),
  );

  await renderViewfinder();

  expect(getStatus()).toEqual({state: 'failed'});
});

it('reports failed after a session error', async () => {
  await renderViewfinder();

  act(() => screen.root.props.onError(new Error('Camera is disabled')));

  expect(getStatus()).toEqual({state: 'failed'});
});

it('stops the session while inactive', async () => {
  await renderViewfinder({isActive: false});

  expect(screen.root.props.isActive).toBe(false);
});

it('does not mirror the front camera', async () => {
  await renderViewfinder({position: 'front'});

  expect(screen.root.props).toMatchObject({
    device: FRONT_CAMERA,
    mirrorMode: 'off',
  });
});

it('captures JPEG instead of the native format', async () => {
  await renderViewfinder();

  expect(usePhotoOutput).toHaveBeenLastCalledWith({containerFormat: 'jpeg'});
});

it('resolves a capture to a file URI', async () => {
  await renderViewfinder();

  const uri = await cameraRef.current.capturePhoto({isFlashOn: false});

  expect(uri).toBe('file:///app%20data/photo.jpg');
});

it.each([
  ['back', true, 'on'],
  ['back', false, 'off'],
  ['front', true, 'off'],
])(
  'on the %s camera with isFlashOn %s sets the flash %s',
  async (position, isFlashOn, flashMode) => {
    await renderViewfinder({position});

    await cameraRef.current.capturePhoto({isFlashOn});

    expect(capturePhotoToFile).toHaveBeenLastCalledWith({flashMode}, {});
  },
);

it('rejects a capture on a full disk with lowStorage', async () => {
  disk.freeByteCount = 0;
  capturePhotoToFile.mockRejectedValue(new Error('Failed to write temp file'));
  await renderViewfinder();

  await expect(
    cameraRef.current.capturePhoto({isFlashOn: false}),
  ).rejects.toMatchObject({code: 'lowStorage'});
});
