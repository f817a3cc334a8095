import {JsiSkImage, Skia} from '@shopify/react-native-skia';
import {fireEventAsync} from '@testing-library/react-native';
import {Image, ScrollView} from 'react-native';
import {getFilterSelection} from '../../analysis/filterSelection';
import {AppError} from '../../services/AppError';
import {selectAnalyses} from '../../store/history';
import {readFileBytesSync} from '../../test/file-store-fake';
import {openFilters} from '../../test/filters-screen';
import {createCameraJpeg} from '../../test/fixtures/metadata';
import {createPixels} from '../../test/fixtures/pixels';
import {
  findRole,
  findText,
  getScreen,
  pressButton,
  pressRole,
  pressTopBarButton,
  renderReport,
  waitUntil,
} from '../../test/render-app';

// Midtones, because several filters leave pure colors unchanged.
const PHOTO_BYTES = createCameraJpeg({
  pixels: createPixels(32, 24, x => [100 + 3 * x, 110, 70]),
});

let services;
let store;

beforeEach(async () => {
  ({services, store} = await renderReport({bytes: PHOTO_BYTES}));
});

const getAnalysis = () => selectAnalyses(store.getState())[0];

const getAppliedSelection = () => getFilterSelection(getAnalysis());

const waitForReport = () => findRole('tab', 'Info');

const applyFilter = async filterName => {
  await openFilters();
  await pressRole('radio', filterName);
  await pressButton('Apply');
  await waitForReport();
};

const waitForThumbnails = () =>
  waitUntil(() =>
    expect(getScreen().UNSAFE_getAllByType(Image).length).toBe(18),
  );

it('shows a loading state until the photo is read', async () => {
  services.fileStore.getFileSize = () => new Promise(() => {});

  await pressButton('Filters');

  expect(await findText('Loading the photo')).toBeOnTheScreen();
});

it('explains a photo that is missing', async () => {
  await services.fileStore.removePath(getAnalysis().analysisCopyUri);

  await pressButton('Filters');

  expect(await findText("Couldn't open this photo")).toBeOnTheScreen();
});

it('draws a different thumbnail for each filter', async () => {
  await openFilters();

  await waitForThumbnails();

  const uris = getScreen()
    .UNSAFE_getAllByType(Image)
    .map(({props}) => props.source.uri);
  expect(new Set(uris).size).toBe(18);
});

it('disables Apply until there is something to save', async () => {
  await openFilters();

  expect(await findRole('button', 'Apply')).toBeDisabled();
});

it('saves the chosen filter at intensity 100 with Apply', async () => {
  await applyFilter('Sepia');

  expect(getAppliedSelection()).toEqual({filterId: 'sepia', intensity: 100});
});

it('leaves the original file unchanged', async () => {
  await applyFilter('Sepia');

  expect(readFileBytesSync(getAnalysis().originalUri)).toEqual(PHOTO_BYTES);
});

it('saves nothing when it is closed without Apply', async () => {
  await openFilters();
  await pressRole('radio', 'Sepia');

  await pressTopBarButton('close');

  await waitForReport();
  expect(getAppliedSelection()).toBeNull();
});

it('opens on the applied filter', async () => {
  await applyFilter('Sepia');

  await openFilters();

  expect(await findRole('radio', 'Sepia')).toBeChecked();
});

it('centers the applied filter in the 750 pt window', async () => {
  await applyFilter('Sepia');
  await openFilters();

  await fireEventAsync(
    await findRole('radio', 'Sepia'),
    'contentSizeChange',
    1800,
  );

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: 975,
    animated: false,
  });
});

it('clears the applied filter with Reset and Apply', async () => {
  await applyFilter('Sepia');
  await openFilters();

  await pressButton('Reset');
  await pressButton('Apply');

  await waitForReport();
  expect(getAppliedSelection()).toBeNull();
});

it.each([
  ['lowStorage', /isn't enough storage to save the filter/],
  ['storageFailed', "Couldn't save the filter. Try again."],
])(
  'stays open with the choice when saving fails with %s',
  async (errorCode, expected) => {
    await openFilters();
    await pressRole('radio', 'Sepia');
    jest
      .spyOn(services.keyValueStore, 'setItem')
      .mockRejectedValue(new AppError(errorCode, 'setItem failed'));

    await pressButton('Apply');

    expect(await findRole('alert', expected)).toBeOnTheScreen();
    expect(await findRole('radio', 'Sepia')).toBeChecked();
  },
);

it('disposes the image of each thumbnail once it is encoded', async () => {
  const encodeImage = jest.spyOn(JsiSkImage.prototype, 'encodeToBase64');
  await openFilters();

  await waitForThumbnails();

  const disposedImages = encodeImage.mock.contexts.filter(({ref}) =>
    ref.isDeleted(),
  );
  expect(disposedImages).toHaveLength(18);
});

it('disposes the photo and its thumbnail after it closes', async () => {
  const decodeImage = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  await openFilters();
  const images = decodeImage.mock.results.slice(-2).map(({value}) => value);

  await pressTopBarButton('close');

  await waitUntil(() =>
    expect(images.map(({ref}) => ref.isDeleted())).toEqual([true, true]),
  );
});
