import {createBox, createVideo} from '../../test/fixtures/containers';
import {
  createCodecProperty,
  createExifItem,
  createFullBox,
  createHeic,
  toUint32,
} from '../../test/fixtures/heic';
import {
  createCameraTiff,
  createIccProfile,
  createTiff,
  createXmp,
} from '../../test/fixtures/metadata';
import {readMetadata} from '../../test/read-metadata';

const readHeic = options => readMetadata(createHeic(options));

describe('a HEIC', () => {
  it.each([
    [8, 1, []],
    [3, 2, []],
    [6, 3, []],
    [4, 0, [0]],
    [2, 0, [1]],
    [5, 1, [0]],
    [7, 1, [1]],
  ])(
    'has orientation %i for irot %i and imir %j',
    async (expected, turnCount, axes) => {
      const properties = [
        createBox('irot', [turnCount]),
        ...axes.map(axis => createBox('imir', [axis])),
      ];
      expect((await readHeic({properties})).imageInfo.orientation).toBe(
        expected,
      );
    },
  );

  it('is not rotated by its EXIF orientation', async () => {
    const items = [createExifItem(createCameraTiff({orientation: 6}))];
    expect((await readHeic({items})).imageInfo.orientation).toBe(1);
  });

  it('has the size of its clean aperture', async () => {
    const clap = createBox('clap', ...[33, 1, 42, 2, 0, 1, 0, 1].map(toUint32));
    const {imageInfo} = await readHeic({properties: [clap]});
    expect(imageInfo).toMatchObject({width: 33, height: 21});
  });

  it('has the bit depth of its tiles', async () => {
    const tile = {
      type: 'hvc1',
      reference: 'dimg',
      properties: [createCodecProperty(10)],
    };
    const {imageInfo} = await readHeic({
      type: 'grid',
      codecProperties: [],
      items: [tile],
    });
    expect(imageInfo.bitDepth).toBe(10);
  });

  it.each([
    ['urn:mpeg:hevc:2015:auxid:1', true],
    ['urn:mpeg:hevc:2015:auxid:2', false],
    ['urn:com:apple:photo:2020:aux:hdrgainmap', false],
  ])('with the auxiliary image %s has alpha: %s', async (urn, expected) => {
    const properties = [createFullBox('auxC', `${urn}\0`)];
    const items = [{type: 'hvc1', reference: 'auxl', properties}];
    expect((await readHeic({items})).imageInfo.hasAlpha).toBe(expected);
  });

  it.each([
    ['Display P3', createBox('colr', 'prof', createIccProfile('Display P3'))],
    ['Rec. 2020 HLG', createBox('colr', 'nclx', [0, 9, 0, 18, 0, 9, 0])],
    ['Untagged RGB', createBox('colr', 'prof', 'damaged')],
  ])('has the color space %s', async (expected, colr) => {
    const {imageInfo} = await readHeic({properties: [colr]});
    expect(imageInfo.colorSpace).toBe(expected);
  });

  it('takes its camera from the EXIF of the primary image', async () => {
    const otherItem = {
      ...createExifItem(createTiff({image: {Make: 'Nikon'}})),
      reference: null,
    };
    const items = [otherItem, createExifItem(createCameraTiff())];
    expect((await readHeic({items})).exif.make).toBe('Canon');
  });

  it.each([
    [
      'a city in XMP',
      ['placeNames'],
      {
        items: [
          {
            type: 'mime',
            mimeType: 'application/rdf+xml',
            data: createXmp('<app:City>Köln</app:City>'),
          },
        ],
      },
    ],
    [
      'a vendor item',
      ['unreadableData'],
      {items: [{type: 'uri ', reference: 'cdsc'}]},
    ],
    ['a second image', ['unreadableData'], {items: [{type: 'hvc1'}]}],
    ['a vendor box', ['unreadableData'], {trailer: createBox('sefd', 'data')}],
    [
      'a trailer that is no box',
      ['unreadableData'],
      {trailer: 'vendor trailer'},
    ],
    [
      'a motion video',
      ['embeddedVideo', 'unreadableData'],
      {trailer: createBox('mpvd', createVideo())},
    ],
  ])('with %s discloses %j', async (_name, expected, options) => {
    expect((await readHeic(options)).exif.disclosures).toEqual(expected);
  });
});
