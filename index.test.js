import {nativeModules, simulatePhone} from './test/native/phone';
import {renderAsync} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
} from 'react-native-navigation/Mock';
import {findText} from './test/render-app';

beforeAll(() => {
  simulatePhone('ios');
  const {getAllKeys, multiGet, multiSet} = nativeModules.RNCAsyncStorage;
  getAllKeys.mockImplementation(callback => callback(null, []));
  multiGet.mockImplementation((keys, callback) =>
    callback(
      null,
      keys.map(key => [key, null]),
    ),
  );
  multiSet.mockImplementation((_entries, callback) => callback(null));
  nativeModules.RNPermissions.check.mockResolvedValue('denied');
  mockNativeComponents();
  require('./index');
});

it('starts on the empty Home screen', async () => {
  await renderAsync(<ApplicationMock entryPoint={() => {}} />);

  expect(await findText('Analyze your first photo')).toBeVisible();
});

it.each([
  'Home',
  'Camera',
  'Analyzing',
  'Report',
  'AllTags',
  'Filters',
  'Export',
  'Settings',
  'Privacy',
  'Licenses',
])('registers the %s screen', name => {
  expect(Navigation.mock.store.getComponentClassForName(name)).toBeInstanceOf(
    Function,
  );
});
