import {encodePng} from '../fixtures/images';
import {createRedBlueHalves} from '../fixtures/pixels';
import {getScreen, renderReport} from '../render-app';

it('shows red and blue with half of the pixels each', async () => {
  await renderReport({tab: 'Color', bytes: encodePng(createRedBlueHalves())});

  const swatches = getScreen().getAllByRole('button', {name: /^#.*RGB/});

  expect(
    swatches.map(swatch => swatch.props.accessibilityLabel).sort(),
  ).toEqual(['#0000FF, RGB 0, 0, 255, 50%', '#FF0000, RGB 255, 0, 0, 50%']);
});
