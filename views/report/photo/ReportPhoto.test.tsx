import {ImageShader} from '@shopify/react-native-skia';
import {act} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {selectAnalyses} from '../../../store/history';
import {applyFilter} from '../../../store/thunks/applyFilter';
import {encodePng} from '../../../test/fixtures/images';
import {createRedBlueHalves} from '../../../test/fixtures/pixels';
import {
  findRole,
  getScreen,
  pressButton,
  pressTopBarButton,
  renderReport,
  waitUntil,
} from '../../../test/render-app';

const WINDOW_WIDTH = Dimensions.get('window').width;

const getPhotoShader = () => getScreen().UNSAFE_getAllByType(ImageShader)[0];

const renderPhoto = async () => {
  const app = await renderReport({
    tab: 'Color',
    bytes: encodePng(createRedBlueHalves()),
  });
  await waitUntil(getPhotoShader);
  return app;
};

const fireGesture = (testId, events) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      {state: State.BEGAN},
      ...events.map(event => ({state: State.ACTIVE, ...event})),
      {state: State.END},
    ]),
  );

const longPressPhoto = widthFraction =>
  fireGesture('photo.eyedropper', [{x: WINDOW_WIDTH * widthFraction, y: 100}]);

const pinchLeftEdge = scales =>
  fireGesture(
    'photo.pinch',
    [1, ...scales].map(scale => ({scale, focalX: 0, focalY: 100})),
  );

describe('the eyedropper', () => {
  it.each([
    [0.25, '#FF0000'],
    [0.75, '#0000FF'],
  ])(
    'reads the color at %d of the width as %s',
    async (widthFraction, expected) => {
      await renderPhoto();

      await longPressPhoto(widthFraction);

      expect(await findRole('button', `Picked HEX, ${expected}`)).toBeVisible();
    },
  );

  it('follows the zoom', async () => {
    await renderPhoto();
    await pinchLeftEdge([4]);

    await longPressPhoto(0.75);

    expect(await findRole('button', 'Picked HEX, #FF0000')).toBeVisible();
  });

  it('ignores the applied filter', async () => {
    const {store} = await renderPhoto();
    const [{id}] = selectAnalyses(store.getState());
    await act(() =>
      store.dispatch(applyFilter(id, {filterId: 'invert', intensity: 100})),
    );

    await longPressPhoto(0.25);

    expect(await findRole('button', 'Picked HEX, #FF0000')).toBeVisible();
  });

  it('copies the RGB of the picked color', async () => {
    const {services} = await renderPhoto();
    await longPressPhoto(0.75);

    await pressButton(/^Picked RGB/);

    expect(services.clipboard.text).toBe('0, 0, 255');
  });
});

it('does not render again while a zoomed photo is pinched', async () => {
  await renderPhoto();
  await pinchLeftEdge([2]);
  await waitUntil(() =>
    expect(getByGestureTestId('photo.pan').config.enabled).toBe(true),
  );
  const propsBeforePinch = getPhotoShader().props;

  await pinchLeftEdge([1.1, 1.2, 1.3]);

  expect(getPhotoShader().props).toBe(propsBeforePinch);
});

it('disposes the photo after the Report closes', async () => {
  await renderPhoto();
  const dispose = jest.spyOn(getPhotoShader().props.image, 'dispose');

  await pressTopBarButton('back');

  await waitUntil(() => expect(dispose).toHaveBeenCalledTimes(1));
});
