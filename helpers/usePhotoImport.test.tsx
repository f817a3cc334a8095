import {act, renderHook} from '@testing-library/react-native';
import {createStore} from '../store/createStore';
import {selectAnalyses} from '../store/history';
import {launchApp} from '../store/thunks/launchApp';
import {createCameraJpeg} from '../test/fixtures/metadata';
import {waitUntil} from '../test/render-app';
import {createServicesFake} from '../test/services-fake';
import {ScreenProviders} from '../views/ScreenProviders';
import {usePhotoImport} from './usePhotoImport';

it('opens Analyzing for a photo that arrives while the picker still hides Camera', async () => {
  const services = createServicesFake();
  const store = createStore(services);
  await store.dispatch(launchApp());
  services.photoLibrary.queuePhoto(createCameraJpeg());
  const navigator = {isVisible: () => false, replaceScreen: jest.fn()};
  const {result} = renderHook(usePhotoImport, {
    wrapper: ({children}) => (
      <ScreenProviders services={services} store={store} navigator={navigator}>
        {children}
      </ScreenProviders>
    ),
  });

  await act(() => result.current.importFromLibrary());

  await waitUntil(() =>
    expect(selectAnalyses(store.getState())).toMatchObject([
      {status: 'complete'},
    ]),
  );
  expect(navigator.replaceScreen).toHaveBeenCalledWith(
    expect.objectContaining({name: 'Analyzing'}),
  );
});
