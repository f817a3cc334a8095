import {act} from '@testing-library/react-native';
import {changeAppState} from '../../test/app-state';
import {createCameraJpeg} from '../../test/fixtures/metadata';
import {
  findRole,
  findText,
  pressButton,
  renderApp,
} from '../../test/render-app';

let services;

beforeEach(async () => {
  ({services} = await renderApp());
});

const suspendAndResumeApp = async () => {
  await act(async () => changeAppState('background'));
  await act(async () => changeAppState('active'));
};

const answerPrompt = async answer => {
  services.permissions.statuses.camera = 'requestable';
  services.permissions.promptAnswers.camera = answer;
  await pressButton('Camera');
};

describe('permission', () => {
  it('starts the camera when the prompt is accepted', async () => {
    await answerPrompt('granted');

    expect(await findRole('button', 'Take photo')).toBeOnTheScreen();
  });

  it("offers Open Settings after Android's first refusal", async () => {
    await answerPrompt('requestable');

    expect(await findRole('button', 'Open Settings')).toBeOnTheScreen();
  });

  it('does not prompt again when the app returns to the foreground', async () => {
    await answerPrompt('requestable');
    await findRole('button', 'Open Settings');

    await suspendAndResumeApp();

    expect(services.permissions.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('starts the camera when the user returns with permission', async () => {
    await answerPrompt('blocked');
    await pressButton('Open Settings');
    services.permissions.statuses.camera = 'granted';

    await suspendAndResumeApp();

    expect(await findRole('button', 'Take photo')).toBeOnTheScreen();
  });

  it('returns to Home from the denied state with Close', async () => {
    await answerPrompt('blocked');
    await findRole('button', 'Open Settings');

    await pressButton('Close');

    expect(await findText('Analyze your first photo')).toBeOnTheScreen();
  });
});

describe('without a camera preview', () => {
  it.each([
    ['starting', 'Starting the camera'],
    ['unavailable', 'No camera found'],
    ['failed', "Couldn't start the camera"],
  ])('describes the state %s', async (state, expected) => {
    await pressButton('Camera');
    await findRole('button', 'Take photo');

    await act(async () => services.camera.setStatus({state}));

    expect(await findRole('heading', expected)).toBeOnTheScreen();
  });

  it('analyzes a library photo on a device without a camera', async () => {
    services.camera.setStatus({state: 'unavailable'});
    services.photoLibrary.queuePhoto(createCameraJpeg());
    await pressButton('Camera');

    await pressButton('Choose a photo');

    expect(await findRole('tab', 'Info')).toBeOnTheScreen();
  });

  it('restarts a failed camera with Try again', async () => {
    await pressButton('Camera');
    await findRole('button', 'Take photo');
    await act(async () =>
      services.camera.props.onStatusChange({state: 'failed'}),
    );

    await pressButton('Try again');

    expect(await findRole('button', 'Take photo')).toBeOnTheScreen();
  });
});
