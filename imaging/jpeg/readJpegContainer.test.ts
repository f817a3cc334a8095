import {
  createJpeg,
  createSegment,
  createVideo,
  padScanData,
} from '../../test/fixtures/containers';
import {createIccProfile, createXmpSegment} from '../../test/fixtures/metadata';
import {readMetadata} from '../../test/read-metadata';

const JFIF_FIELDS = 'JFIF\0\x01\x01\0\0\x01\0\x01';
const MOTION_PHOTO_SEGMENT = createXmpSegment(
  '<app:MotionPhoto>1</app:MotionPhoto>',
);

describe('a JPEG', () => {
  it.each([
    ['a vendor segment', {segments: [createSegment(0xe1, 'FLIR\0data')]}],
    ['a multi-picture index', {segments: [createSegment(0xe2, 'MPF\0')]}],
    [
      'a JFIF thumbnail',
      {segments: [createSegment(0xe0, JFIF_FIELDS, '\x01\x01rgb')]},
    ],
    [
      'stray bytes between segments',
      {segments: [createSegment(0xfe), 'stray']},
    ],
    ['a segment after the scan', {afterScan: [createSegment(0xfe, 'Paris')]}],
    ['an appended 1 MB image', {trailer: padScanData(createJpeg(), 1_000_000)}],
    ['a vendor trailer', {trailer: 'SEFT'}],
  ])('with %s has unreadable data', async (_name, options) => {
    const {exif} = await readMetadata(createJpeg(options));
    expect(exif.disclosures).toEqual(['unreadableData']);
  });

  it.each([
    ['an appended MP4', {trailer: createVideo()}],
    [
      'a motion photo tag and a trailer',
      {segments: [MOTION_PHOTO_SEGMENT], trailer: 'video data'},
    ],
  ])('with %s has an embedded video', async (_name, options) => {
    const {exif} = await readMetadata(createJpeg(options));
    expect(exif.disclosures).toEqual(['embeddedVideo', 'unreadableData']);
  });

  it.each([
    [
      'a plain JFIF segment',
      {segments: [createSegment(0xe0, JFIF_FIELDS, '\0\0')]},
    ],
    ['zero padding', {trailer: Buffer.alloc(500)}],
    ['a motion photo tag but no video', {segments: [MOTION_PHOTO_SEGMENT]}],
  ])('with %s has no disclosure', async (_name, options) => {
    const {exif} = await readMetadata(createJpeg(options));
    expect(exif.disclosures).toEqual([]);
  });

  it('can split its color profile across segments', async () => {
    const profile = createIccProfile('ProPhoto RGB');
    const segments = [
      createSegment(0xe2, 'ICC_PROFILE\0\x01\x02', profile.subarray(0, 100)),
      createSegment(0xe2, 'ICC_PROFILE\0\x02\x02', profile.subarray(100)),
    ];
    const {imageInfo} = await readMetadata(createJpeg({segments}));
    expect(imageInfo.colorSpace).toBe('ProPhoto RGB');
  });
});
