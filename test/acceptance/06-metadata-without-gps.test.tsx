import {encodePng} from '../fixtures/images';
import {createRedBlueHalves} from '../fixtures/pixels';
import {getScreen, renderReport} from '../render-app';

const renderScreenshotMetadata = () =>
  renderReport({tab: 'Metadata', bytes: encodePng(createRedBlueHalves())});

it.each(['Make', 'Model', 'Aperture', 'Lens', 'Taken'])(
  'shows %s as not available for a screenshot',
  async label => {
    await renderScreenshotMetadata();

    expect(
      getScreen().getByLabelText(`${label}, Not available`),
    ).toHaveTextContent(/Not available/);
  },
);

it('shows that a screenshot has no location', async () => {
  await renderScreenshotMetadata();

  expect(getScreen().getByText('No location data')).toBeVisible();
});
