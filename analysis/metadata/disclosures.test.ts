import {createTags} from '../../test/fixtures/tags';
import {findDisclosures} from './disclosures';

const findTagDisclosures = (key, value) =>
  findDisclosures(createTags({[key]: value}), {
    hasEmbeddedVideo: false,
    hasUnreadableData: false,
  });

describe('findDisclosures', () => {
  it.each([
    ['position', 'GPS:GPSLatitude', [48, 53, NaN]],
    ['position', 'GPS:GPSDestLongitude', [2, 0, 0]],
    ['position', 'GPS:GPSAltitude', [1.6]],
    ['position', 'XMP:GpsLongtitude', '+2.29'],
    ['position', 'PNG:exif:GPSLatitude', '48/1,53/1,0/1'],
    ['placeNames', 'IPTC:Province/State', 'Utah'],
    ['placeNames', 'IPTC:Sub-location', 'Old Town'],
    ['placeNames', 'XMP:LocationShown.City', '東京'],
    ['placeNames', 'GPS:GPSAreaInformation', 'Kyoto'],
    ['cellTower', 'XMP:cellid', '50280'],
    ['owner', 'EXIF:CameraOwnerName', 'Ann'],
    ['owner', 'XMP:creator', 'Ann'],
    ['owner', 'XMP:CreatorContactInfo.CiAdrCity', 'Rome'],
    ['serialNumbers', 'EXIF:LensSerialNumber', '4803006108'],
    ['date', 'EXIF:DateTime', '2024:07:16 14:03:05'],
    ['camera', 'EXIF:Model', 'Pixel 8a'],
    ['description', 'EXIF:UserComment', 'At home'],
    ['description', 'XMP:Regions.RegionList.Name', 'Ann'],
    ['description', 'PNG:Source', 'Scanned at home'],
  ])('finds %s in %s', (expected, key, value) => {
    expect(findTagDisclosures(key, value)).toEqual([expected]);
  });

  it.each([
    ['GPS:GPSLatitude', [0, 0, 0]],
    ['GPS:GPSVersionID', [2, 2, 0, 0]],
    ['EXIF:Artist', ''],
    ['EXIF:BodySerialNumber', '0000000'],
    ['EXIF:DateTime', '0000:00:00 00:00:00'],
    ['EXIF:ImageDescription', 'OLYMPUS DIGITAL CAMERA'],
    ['EXIF:SubjectLocation', [320, 240]],
    ['EXIF:UserComment', 'Screenshot'],
    ['XMP:CreatorTool', 'Lightroom'],
    ['PNG:Software', 'gnome-screenshot'],
    ['ICC:ICC Copyright', 'Copyright Apple Inc., 2022'],
  ])('finds nothing in %s of %j', (key, value) => {
    expect(findTagDisclosures(key, value)).toEqual([]);
  });
});
