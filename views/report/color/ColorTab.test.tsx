import {encodePng} from '../../../test/fixtures/images';
import {createPixels} from '../../../test/fixtures/pixels';
import {getScreen, pressButton, renderReport} from '../../../test/render-app';
import {fireEventAsync} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

const renderTealPhoto = () =>
  renderReport({
    tab: 'Color',
    bytes: encodePng(createPixels(8, 8, () => [0, 128, 128])),
  });

it("copies a swatch's HEX on a tap", async () => {
  const {services} = await renderTealPhoto();

  await pressButton(/^#008080/);

  expect(services.clipboard.text).toBe('#008080');
});

it("copies a swatch's RGB on a tap of that value", async () => {
  const {services} = await renderTealPhoto();

  await fireEventAsync.press(getScreen().getByText('0, 128, 128'));

  expect(services.clipboard.text).toBe('0, 128, 128');
});

it('gives a haptic tap on a copy', async () => {
  const {services} = await renderTealPhoto();

  await pressButton(/^#008080/);

  expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
});

it('announces what was copied', async () => {
  await renderTealPhoto();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton(/^#008080/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Copied #008080',
  );
});

it.each([
  ['HEX list', /^#008080$/],
  ['CSS variables', /--.+: #008080;/],
  ['JSON', /"hex": "#008080"/],
  ['SVG', /^<svg[^]*fill="#008080"/],
])('copies the palette as %s', async (formatLabel, expected) => {
  const {services} = await renderTealPhoto();
  await pressButton('Copy palette');

  await pressButton(formatLabel);

  expect(services.clipboard.text).toMatch(expected);
});
