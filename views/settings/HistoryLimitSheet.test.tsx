import {fireEventAsync} from '@testing-library/react-native';
import {selectAnalyses} from '../../store/history';
import {rejectCalls} from '../../test/launch-store';
import {
  findRole,
  findText,
  getScreen,
  pressButton,
  waitUntil,
} from '../../test/render-app';
import {createServicesWithHistory} from '../../test/seed-storage';
import {renderSettings} from '../../test/settings-screen';

let services;
let store;

// Twelve analyses of camera photos.
beforeEach(async () => {
  services = await createServicesWithHistory(12);
  ({store} = await renderSettings(services));
  await pressButton('History limit, 100');
});

const getField = () => getScreen().getByLabelText('Analyses to keep');

const countAnalyses = () => selectAnalyses(store.getState()).length;

const saveLimit = async text => {
  await fireEventAsync.changeText(getField(), text);
  await pressButton('Save');
};

it.each(['', '9', '1001', '12.5', '1,000', 'ten'])(
  'shows the valid range for "%s"',
  async text => {
    await saveLimit(text);

    expect(
      await findRole('alert', 'Enter a whole number from 10 to 1000.'),
    ).toBeOnTheScreen();
  },
);

it('shows no error for a number that is still being typed', async () => {
  await fireEventAsync.changeText(getField(), '2');

  expect(getScreen().queryByRole('alert')).toBeNull();
});

it.each(['12', '1000'])(
  'saves %s, which removes nothing, without a confirmation',
  async text => {
    await saveLimit(text);

    expect(
      await findRole('button', `History limit, ${text}`),
    ).toBeOnTheScreen();
  },
);

it.each([
  ['11', 'Delete the oldest analysis?'],
  ['10', 'Delete the 2 oldest analyses?'],
])('asks before a limit of %s removes anything', async (text, expected) => {
  await saveLimit(text);

  expect(await findRole('heading', expected)).toBeOnTheScreen();
  expect(countAnalyses()).toBe(12);
});

it('counts the camera photos that would be lost', async () => {
  await saveLimit('10');

  expect(await findText(/2 photos were taken in Stillscope/)).toBeOnTheScreen();
});

it('removes the analyses beyond a confirmed limit', async () => {
  await saveLimit('10');

  await pressButton('Delete');

  await waitUntil(() => expect(countAnalyses()).toBe(10));
});

it('returns to the typed limit with Back', async () => {
  await saveLimit('10');

  await pressButton('Back');

  expect(getField()).toHaveDisplayValue('10');
});

it('reports a limit that could not be saved', async () => {
  rejectCalls(services.keyValueStore, 'setItem');

  await saveLimit('50');

  expect(await findRole('alert', /changing the limit/)).toBeOnTheScreen();
});
