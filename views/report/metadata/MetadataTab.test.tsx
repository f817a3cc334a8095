import ExifReader from 'exifreader';
import {createCameraJpeg} from '../../../test/fixtures/metadata';
import {
  findRole,
  findText,
  getScreen,
  openTab,
  pressButton,
  renderReport,
  waitUntil,
} from '../../../test/render-app';

const LOCATED_PHOTO = createCameraJpeg({
  position: {latitude: 48.85837, longitude: 2.29448},
});
const BLANKED_PHOTO = createCameraJpeg({hasBlankGps: true});

const renderMetadata = (bytes, mayHideLocation = false) =>
  renderReport({tab: 'Metadata', bytes, mayHideLocation});

it('opens with a warning for a photo that has a position', async () => {
  await renderMetadata(LOCATED_PHOTO);

  expect(
    getScreen().getByText('This photo shows where it was taken'),
  ).toBeVisible();
});

it('copies the coordinates on a tap', async () => {
  const {services} = await renderMetadata(LOCATED_PHOTO);

  await pressButton(/^Coordinates/);

  expect(services.clipboard.text).toBe('48.85837° N, 2.29448° E');
});

it.each([
  [true, "Android may have hidden this photo's location"],
  [false, 'No location data'],
])(
  'describes blank GPS tags with mayHideLocation %s as "%s"',
  async (mayHideLocation, expected) => {
    await renderMetadata(BLANKED_PHOTO, mayHideLocation);

    expect(getScreen().getByText(expected)).toBeVisible();
  },
);

it('finds a hidden position in the original file', async () => {
  const {services} = await renderMetadata(BLANKED_PHOTO, true);
  services.photoLibrary.queuePhoto(LOCATED_PHOTO);

  await pressButton('Analyze the original file');
  await findText('Dimensions');
  await openTab('Metadata');

  expect(services.photoLibrary.pickOriginalFile).toHaveBeenCalledTimes(1);
  expect(await findRole('button', /^Coordinates/)).toBeVisible();
});

describe('Share a clean copy', () => {
  const shareCleanCopy = async () => {
    const {services} = await renderMetadata(LOCATED_PHOTO);
    await pressButton('Share a clean copy');
    await waitUntil(() =>
      expect(services.shareSheet.shareFiles).toHaveBeenCalled(),
    );
    await findRole('button', 'Share a clean copy');
    return services.shareSheet.sharedFiles;
  };

  it('shares the image alone', async () => {
    const sharedFiles = await shareCleanCopy();

    expect(sharedFiles.map(file => file.name)).toEqual([
      expect.stringMatching(/\.jpg$/),
    ]);
  });

  it.each(['GPSLatitude', 'Model', 'DateTimeOriginal'])(
    'leaves out %s',
    async tagName => {
      const [{bytes}] = await shareCleanCopy();

      expect(ExifReader.load(bytes.buffer)).not.toHaveProperty(tagName);
    },
  );

  it('names low storage', async () => {
    const {services} = await renderMetadata(LOCATED_PHOTO);
    services.fileStore.getFreeByteCount = async () => 0;

    await pressButton('Share a clean copy');

    expect(await findText(/no room for the copy/)).toBeVisible();
  });
});
