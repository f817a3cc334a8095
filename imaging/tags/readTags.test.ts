import fc from 'fast-check';
import {
  createJpeg,
  createSegment,
  joinBytes,
  toLatin1,
} from '../../test/fixtures/containers';
import {
  generateAlterations,
  generateTruncations,
  PROPERTY_OPTIONS,
} from '../../test/fixtures/damage';
import {
  createCameraTiff,
  createExifSegment,
  createIptcSegment,
  createTiff,
  createXmpSegment,
} from '../../test/fixtures/metadata';
import {readMetadata, readSegmentExif} from '../../test/read-metadata';

const POSITION_TIFF = createCameraTiff({position: {latitude: 1, longitude: 2}});

const createTagSegment = directories =>
  createExifSegment(createTiff(directories));

// piexifjs gives UserComment the type ASCII, and cameras give it UNDEFINED.
const createCommentSegment = UserComment =>
  toLatin1(createTagSegment({exif: {UserComment}})).replace(
    '\x92\x86\0\x02',
    '\x92\x86\0\x07',
  );

const encodeText = (text, encoding) => toLatin1(Buffer.from(text, encoding));

describe('tags', () => {
  it.each([
    [
      'EXIF:Artist',
      'Zoë 仙人掌',
      createTagSegment({image: {Artist: encodeText('Zoë 仙人掌', 'utf8')}}),
    ],
    ['EXIF:Make', 'PENTAX', createTagSegment({image: {Make: 'PENTAX  \0\0'}})],
    [
      'EXIF:XPTitle',
      'Кактус у окна',
      createTagSegment({
        image: {XPTitle: [...Buffer.from('Кактус у окна', 'utf16le')]},
      }),
    ],
    [
      'EXIF:UserComment',
      'café',
      createTagSegment({
        exif: {UserComment: `ASCII\0\0\0${encodeText('café', 'utf8')}`},
      }),
    ],
    [
      'EXIF:UserComment',
      '日本',
      createCommentSegment('UNICODE\0\x65\xe5\x67\x2c'),
    ],
    ['EXIF:UserComment', 'At home', createCommentSegment('ASCII\0\0\0At home')],
    [
      'EXIF:ExposureBiasValue',
      '-0.333333',
      createTagSegment({exif: {ExposureBiasValue: [-1, 3]}}),
    ],
    [
      'GPS:GPSAltitude',
      '18.5 m',
      createTagSegment({gps: {GPSAltitude: [37, 2]}}),
    ],
    [
      'IPTC:Keywords',
      'São Paulo, cacto',
      createIptcSegment([25, 'São Paulo'], [25, 'cacto']),
    ],
    [
      'XMP:title',
      'Кактус 🌵',
      createXmpSegment(
        '<dc:title><rdf:Alt><rdf:li>Кактус 🌵</rdf:li></rdf:Alt></dc:title>',
      ),
    ],
    [
      'XMP:LocationShown.City',
      'Rome, Oslo',
      createXmpSegment(
        '<app:LocationShown><rdf:Bag><rdf:li app:City="Rome"/><rdf:li app:City="Oslo"/></rdf:Bag></app:LocationShown>',
      ),
    ],
    ['File:Comment', 'Grüße', createSegment(0xfe, Buffer.from('Grüße\0'))],
  ])('show %s as %s', async (key, expected, segment) => {
    expect((await readSegmentExif(segment)).allTags[key]).toBe(expected);
  });

  it.each([
    [
      'EXIF:MakerNote',
      createTagSegment({exif: {MakerNote: 'Nikon\0\x02\x10'}}),
    ],
    [
      'EXIF:DeviceSettingDescription',
      createTagSegment({exif: {DeviceSettingDescription: '\x01'.repeat(17)}}),
    ],
    ['XMP:Data', createXmpSegment(`<app:Data>${'QUJD'.repeat(50)}</app:Data>`)],
    ['File:Comment', createSegment(0xfe, [1, 2, 3])],
  ])(
    'report the binary %s as unreadable data, not as a value',
    async (key, segment) => {
      const {allTags, disclosures} = await readSegmentExif(segment);
      expect([allTags[key], disclosures]).toEqual([
        undefined,
        ['unreadableData'],
      ]);
    },
  );

  it.each([
    ['EXIF without a TIFF header', createExifSegment('damaged '.repeat(10))],
    [
      'EXIF whose values are truncated',
      createExifSegment(POSITION_TIFF.subarray(0, -30)),
    ],
    [
      'a GPS directory that nothing points to',
      createExifSegment(
        joinBytes(createTiff({image: {Orientation: 1}}), POSITION_TIFF),
      ),
    ],
    [
      'XMP that is not well-formed',
      createXmpSegment('<app:City>Paris</app:Town>'),
    ],
    [
      'EXIF in a Photoshop resource',
      createSegment(0xed, 'Photoshop 3.0\0', '8BIM\x04\x22\0\0\0\0\0\0'),
    ],
    [
      'an EXIF thumbnail',
      createTagSegment({image: {Orientation: 1}, thumbnail: createJpeg()}),
    ],
  ])('report %s as unreadable data', async (_name, segment) => {
    expect((await readSegmentExif(segment)).disclosures).toContain(
      'unreadableData',
    );
  });

  it('are read from a block that follows a damaged one', async () => {
    const exif = await readSegmentExif(
      createExifSegment('damaged'),
      createExifSegment(POSITION_TIFF),
    );
    expect(exif.latitude).toBe(1);
  });

  it('are read from an EXIF segment whose pad byte is not zero', async () => {
    const exif = await readSegmentExif(
      createSegment(0xe1, 'Exif\0\xff', POSITION_TIFF),
    );
    expect(exif.latitude).toBe(1);
  });

  it('disclose nothing for an empty IPTC resource', async () => {
    expect((await readSegmentExif(createIptcSegment())).disclosures).toEqual(
      [],
    );
  });

  it('never fail an intact image, however its EXIF is damaged', async () => {
    const tiffs = fc.oneof(
      generateAlterations(POSITION_TIFF),
      generateTruncations(POSITION_TIFF),
    );
    await fc.assert(
      fc.asyncProperty(tiffs, async tiff => {
        const bytes = createJpeg({segments: [createExifSegment(tiff)]});
        expect((await readMetadata(bytes)).imageInfo.width).toBe(64);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
