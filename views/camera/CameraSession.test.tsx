import {act, fireEvent} from '@testing-library/react-native';
import {AppError} from '../../services/AppError';
import {selectAnalyses} from '../../store/history';
import {changeAppState} from '../../test/app-state';
import {writeTemporaryFile} from '../../test/file-store-fake';
import {createCameraJpeg} from '../../test/fixtures/metadata';
import {
  analyzePhoto,
  findRole,
  findText,
  getScreen,
  pressButton,
  pressRole,
  pressTopBarButton,
  renderApp,
  waitUntil,
} from '../../test/render-app';

let services;
let store;

beforeEach(async () => {
  changeAppState('active');
  ({services, store} = await renderApp());
  await pressButton('Camera');
  await findRole('button', 'Take photo');
});

const getAnalyses = () => selectAnalyses(store.getState());

const takePhoto = async () => {
  await pressButton('Take photo');
  await findRole('tab', 'Info');
};

/** Presses the shutter, and returns the function that ends the capture. */
const startCapture = async () => {
  let resolveCapture;
  services.camera.capturePhoto.mockReturnValue(
    new Promise(resolve => (resolveCapture = resolve)),
  );
  await pressButton('Take photo');
  return () =>
    act(async () => resolveCapture(writeTemporaryFile(createCameraJpeg())));
};

const failCapture = async errorCode => {
  services.camera.capturePhoto.mockRejectedValueOnce(
    new AppError(errorCode, 'capturePhoto failed'),
  );
  await pressButton('Take photo');
};

describe('shutter', () => {
  it('analyzes a capture as a camera photo', async () => {
    await takePhoto();

    expect(getAnalyses()).toMatchObject([{source: 'camera'}]);
  });

  it('gives a haptic tap', async () => {
    await startCapture();

    expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
  });

  it('is busy during a capture', async () => {
    await startCapture();

    expect(await findRole('button', 'Take photo')).toBeBusy();
  });

  it('takes one photo for a double tap', async () => {
    const shutter = await findRole('button', 'Take photo');

    await act(async () => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    await findRole('tab', 'Info');
    expect(services.camera.capturePhoto).toHaveBeenCalledTimes(1);
  });

  it('leaves no Camera screen behind the Report', async () => {
    await takePhoto();

    await pressTopBarButton('back');

    expect(await findRole('button', 'Camera')).toBeOnTheScreen();
  });

  it('imports a capture that ends after Close, and stays on Home', async () => {
    const endCapture = await startCapture();
    await pressButton('Close');

    await endCapture();

    await waitUntil(() =>
      expect(getAnalyses()).toMatchObject([{status: 'complete'}]),
    );
    expect(await findRole('button', 'Camera')).toBeOnTheScreen();
  });

  it.each([
    ['lowStorage', /isn't enough storage for a photo/],
    ['unknown', "Couldn't take the photo. Try again."],
  ])('explains a capture that fails with %s', async (errorCode, expected) => {
    await failCapture(errorCode);

    expect(await findRole('alert', expected)).toBeOnTheScreen();
  });

  it('takes another photo after a failed capture', async () => {
    await failCapture('unknown');

    await takePhoto();

    expect(getAnalyses()).toHaveLength(1);
  });
});

describe('flash and position', () => {
  it('captures without flash by default', async () => {
    await startCapture();

    expect(services.camera.capturePhoto).toHaveBeenCalledWith({
      isFlashOn: false,
    });
  });

  it('captures with flash once it is switched on', async () => {
    await pressRole('switch', 'Flash');

    await startCapture();

    expect(services.camera.capturePhoto).toHaveBeenCalledWith({
      isFlashOn: true,
    });
  });

  it('switches to the front camera', async () => {
    await pressButton('Switch to the front camera');

    expect(services.camera.props.position).toBe('front');
  });

  it('hides the flash switch for a camera without flash', async () => {
    await pressButton('Switch to the front camera');

    expect(getScreen().queryByRole('switch', {name: 'Flash'})).toBeNull();
  });

  it('requests no flash from a camera without one', async () => {
    await pressRole('switch', 'Flash');
    await pressButton('Switch to the front camera');

    await startCapture();

    expect(services.camera.capturePhoto).toHaveBeenCalledWith({
      isFlashOn: false,
    });
  });
});

describe('activity', () => {
  it('runs the camera while the screen is visible', () => {
    expect(services.camera.props.isActive).toBe(true);
  });

  it('stops the camera in the background', async () => {
    await act(async () => changeAppState('background'));

    expect(services.camera.props.isActive).toBe(false);
  });

  it('stops the camera while the photo picker covers it', async () => {
    services.photoLibrary.pickPhoto.mockReturnValue(new Promise(() => {}));

    // pressButton would wait for the picker to close.
    fireEvent.press(await findRole('button', 'Photo library'));

    expect(services.camera.props.isActive).toBe(false);
  });
});

describe('library shortcut', () => {
  it('analyzes a picked photo as a library photo', async () => {
    await analyzePhoto(services);

    expect(getAnalyses()).toMatchObject([{source: 'library'}]);
  });

  it('stays on Camera when the picker is cancelled', async () => {
    await pressButton('Photo library');

    expect(await findRole('button', 'Take photo')).toBeEnabled();
  });

  it('explains denied library access', async () => {
    services.permissions.statuses.photoLibrary = 'blocked';

    await pressButton('Photo library');

    expect(await findText('Photo access is off')).toBeOnTheScreen();
  });
});
