import {findRole, findText, pressButton, renderApp} from '../render-app';

const openDeniedCamera = async () => {
  const {services} = await renderApp();
  services.permissions.statuses.camera = 'blocked';
  await pressButton('Camera');
  return services;
};

it('explains why the app needs the camera', async () => {
  await openDeniedCamera();

  expect(await findText(/needs the camera to take a photo/)).toBeOnTheScreen();
});

it('opens the system settings from Open Settings', async () => {
  const {permissions} = await openDeniedCamera();

  await pressButton('Open Settings');

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('does not start the camera', async () => {
  const {camera} = await openDeniedCamera();

  await findRole('button', 'Open Settings');

  expect(camera.props).toBeNull();
});
