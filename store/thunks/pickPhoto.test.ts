import {launchStore, rejectCalls} from '../../test/launch-store';
import {createServicesFake} from '../../test/services-fake';
import {createStore} from '../createStore';
import {selectImportFailure} from '../imports';
import {launchApp} from './launchApp';
import {pickPhoto} from './pickPhoto';

let app;
beforeEach(async () => {
  app = await launchStore();
});

const queuePhoto = () =>
  app.services.photoLibrary.queuePhoto(new Uint8Array(1));

it.each([
  ['library', 'requestable'],
  ['library', 'granted'],
  ['library', 'limited'],
  ['library', 'unavailable'],
  ['files', 'blocked'],
])('opens the %s picker when library access is %s', async (picker, status) => {
  app.services.permissions.statuses.photoLibrary = status;
  const photo = queuePhoto();

  expect(await app.dispatch(pickPhoto(picker))).toBe(photo);
});

it('reports photosDenied without opening the picker when access is blocked', async () => {
  app.services.permissions.statuses.photoLibrary = 'blocked';

  await app.dispatch(pickPhoto('library'));

  expect(app.selectState(selectImportFailure).errorCode).toBe('photosDenied');
  expect(app.services.photoLibrary.pickPhoto).not.toHaveBeenCalled();
});

it('reports pickerFailed when the picker rejects', async () => {
  rejectCalls(app.services.photoLibrary, 'pickPhoto');

  await app.dispatch(pickPhoto('library'));

  expect(app.selectState(selectImportFailure).errorCode).toBe('pickerFailed');
});

it('reports no failure when the user cancels', async () => {
  await app.dispatch(pickPhoto('library'));

  expect(app.selectState(selectImportFailure)).toBeNull();
});

it('ignores a second call while a picker is open', async () => {
  const photo = queuePhoto();
  queuePhoto();

  const results = await Promise.all([
    app.dispatch(pickPhoto('library')),
    app.dispatch(pickPhoto('files')),
  ]);

  expect(results).toEqual([photo, null]);
});

it('opens no picker until recovery has removed the temporary files', async () => {
  const services = createServicesFake();
  const events = [];
  services.fileStore.removeTemporaryFiles = async () => {
    await new Promise(resolve => setTimeout(resolve, 5));
    events.push('removed');
  };
  services.photoLibrary.pickPhoto = async () => events.push('picked');
  const {dispatch} = createStore(services);

  await Promise.all([dispatch(launchApp()), dispatch(pickPhoto('library'))]);

  expect(events).toEqual(['removed', 'picked']);
});
