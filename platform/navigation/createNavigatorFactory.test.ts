import {Navigation} from 'react-native-navigation';
import {mockNativeComponents} from 'react-native-navigation/Mock';
import {createNavigatorFactory} from './createNavigatorFactory';

beforeEach(() => mockNativeComponents());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('starts a command only after the previous transition has ended', async () => {
  const events = [];
  jest.spyOn(Navigation, 'push').mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve, 10));
    events.push('push ended');
  });
  jest
    .spyOn(Navigation, 'pop')
    .mockImplementation(async () => events.push('pop started'));
  const createNavigator = createNavigatorFactory();

  await Promise.all([
    createNavigator('1', 'Home').openScreen({name: 'Settings'}),
    createNavigator('2', 'Settings').closeScreen(),
  ]);

  expect(events).toEqual(['push ended', 'pop started']);
});

it('runs the next command after one has failed', async () => {
  jest.spyOn(Navigation, 'push').mockRejectedValue(new Error('no stack'));
  const pop = jest.spyOn(Navigation, 'pop').mockResolvedValue('1');
  const navigator = createNavigatorFactory()('1', 'Settings');
  await navigator.openScreen({name: 'Privacy'}).catch(() => {});

  await navigator.closeScreen();

  expect(pop).toHaveBeenCalledWith('1');
});

it.each([
  [2999, 0],
  [3000, 1],
])(
  '%i ms after a command that never settles, has started %i further commands',
  async (elapsedMs, expectedCount) => {
    jest.useFakeTimers();
    jest.spyOn(Navigation, 'push').mockReturnValue(new Promise(() => {}));
    const pop = jest.spyOn(Navigation, 'pop').mockResolvedValue('1');
    const navigator = createNavigatorFactory()('1', 'Settings');
    navigator.openScreen({name: 'Privacy'});
    navigator.closeScreen();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(pop).toHaveBeenCalledTimes(expectedCount);
  },
);
