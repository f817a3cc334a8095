import {Skia} from '@shopify/react-native-skia';
import {
  findRole,
  pressButton,
  pressRole,
  pressTopBarButton,
  renderReport,
  waitUntil,
} from './render-app';

const trackSkiaObjects = () => {
  const liveObjects = new Set();

  const trackResults = (factory, methodName) => {
    const createObject = factory[methodName].bind(factory);
    jest.spyOn(factory, methodName).mockImplementation((...args) => {
      const skiaObject = createObject(...args);
      jest
        .spyOn(skiaObject, 'dispose')
        .mockImplementation(() => liveObjects.delete(skiaObject));
      if (factory === Skia.Surface) {
        trackResults(skiaObject, 'makeImageSnapshot');
      }
      liveObjects.add(skiaObject);
      return skiaObject;
    });
  };

  trackResults(Skia.Image, 'MakeImage');
  trackResults(Skia.Image, 'MakeImageFromEncoded');
  trackResults(Skia.Surface, 'Make');
  return liveObjects;
};

it('disposes every image and surface of Report, Filters and Export', async () => {
  await renderReport({tab: 'Quality'});
  const liveObjects = trackSkiaObjects();
  await pressRole('radio', 'Clipping');
  await pressButton('Filters');
  await pressRole('radio', 'Mono');
  await pressButton('Apply');
  await pressButton('Export');
  await findRole('button', 'Share');
  await waitUntil(() => expect(liveObjects.size).toBeGreaterThan(0));

  await pressTopBarButton('close');
  await pressTopBarButton('back');

  await waitUntil(() => expect(liveObjects.size).toBe(0));
});
