import {act, fireEventAsync} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {FilteredPhoto} from '../../components/photo/FilteredPhoto';
import {selectAnalyses} from '../../store/history';
import {openFilters, readPreviewColor} from '../../test/filters-screen';
import {encodePng} from '../../test/fixtures/images';
import {createRedBlueHalves} from '../../test/fixtures/pixels';
import {
  findRole,
  getScreen,
  pressButton,
  pressRole,
  renderReport,
  waitUntil,
} from '../../test/render-app';

// The 24 pt thumb's center travels from x = 12 to x = 212.
const TRACK_LAYOUT = {width: 224, height: 44};

let store;

beforeEach(async () => {
  ({store} = await renderReport({bytes: encodePng(createRedBlueHalves())}));
  await openFilters();
  await pressRole('radio', 'Invert');
  await fireEventAsync(getScreen().getByTestId('intensityTrack'), 'layout', {
    nativeEvent: {layout: TRACK_LAYOUT},
  });
});

const getSlider = () =>
  getScreen().getByRole('adjustable', {name: 'Intensity'});

const dragSlider = (...positions) =>
  act(async () =>
    fireGestureHandler(
      getByGestureTestId('intensityPan'),
      positions.map(x => ({x})),
    ),
  );

const performAction = actionName =>
  fireEventAsync(getSlider(), 'accessibilityAction', {
    nativeEvent: {actionName},
  });

const waitForIntensity = expected =>
  waitUntil(() =>
    expect(getSlider()).toHaveAccessibilityValue({now: expected}),
  );

it.each([
  [-30, 0],
  [12, 0],
  [112, 50],
  [210, 99],
])('jumps at a touch on x = %d to intensity %d', async (x, expected) => {
  await dragSlider(x);

  await waitForIntensity(expected);
});

it('stops at 100 beyond the end of the track', async () => {
  await dragSlider(112);
  await waitForIntensity(50);

  await dragSlider(112, 400);

  await waitForIntensity(100);
});

it('blends the preview between the original and the filter', async () => {
  await dragSlider(212, 120, 52);

  await waitUntil(() => expect(readPreviewColor(0, 0)).toEqual([204, 51, 51]));
});

it('does not render the preview again during a drag', async () => {
  const getPreviewProps = () =>
    getScreen().UNSAFE_getByType(FilteredPhoto).props;
  const initialProps = getPreviewProps();

  await dragSlider(212, 120, 52);

  await waitForIntensity(20);
  expect(getPreviewProps()).toBe(initialProps);
});

it('ends the histogram on the final intensity', async () => {
  await dragSlider(212, 12, 112);

  expect(await findRole('img', /100% midtones/)).toBeOnTheScreen();
});

it('saves the final intensity with Apply', async () => {
  await dragSlider(212, 120, 52);

  await pressButton('Apply');

  await findRole('tab', 'Info');
  expect(selectAnalyses(store.getState())[0].filterIntensity).toBe(20);
});

it('returns to 100 for another filter', async () => {
  await dragSlider(52);
  await waitForIntensity(20);

  await pressRole('radio', 'Mono');

  await waitForIntensity(100);
});

it.each([
  ['increment', 112, 60],
  ['decrement', 112, 40],
  ['decrement', 22, 0],
])(
  'moves with the %s action from x = %d to intensity %d',
  async (actionName, x, expected) => {
    await dragSlider(x);

    await performAction(actionName);

    await waitForIntensity(expected);
  },
);

it('is disabled without a filter', async () => {
  await pressButton('Reset');

  expect(getSlider()).toBeDisabled();
});
