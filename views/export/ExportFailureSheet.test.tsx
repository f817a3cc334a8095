import {AppError} from '../../services/AppError';
import {findText, pressButton, renderReport} from '../../test/render-app';

const failSaveToPhotos = async errorCode => {
  const {services} = await renderReport();
  services.photoLibrary.savePhoto.mockRejectedValueOnce(
    new AppError(errorCode, 'savePhoto failed'),
  );
  await pressButton('Export');
  await pressButton('Save to Photos');
  return services;
};

it.each([
  ['lowStorage', /isn't enough storage/],
  ['outOfMemory', /doesn't have enough memory/],
  ['damagedFile', /missing or damaged/],
  ['saveToPhotosFailed', /couldn't be added to your library/],
  ['photosDenied', /isn't allowed to add photos/],
])('names the cause of %s', async (errorCode, expected) => {
  await failSaveToPhotos(errorCode);

  expect(await findText(expected)).toBeOnTheScreen();
});

it('opens the system settings when Photos access is denied', async () => {
  const {permissions} = await failSaveToPhotos('photosDenied');

  await pressButton('Open Settings');

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('allows another export after a failure', async () => {
  await failSaveToPhotos('lowStorage');
  await pressButton('OK');

  await pressButton('Save to Photos');

  expect(await findText('Saved to Photos')).toBeOnTheScreen();
});
