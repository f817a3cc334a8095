import {removeLocation} from './removeLocation';

describe('removeLocation', () => {
  it('omits the location fields instead of setting them to null', () => {
    const exif = {
      make: 'Canon',
      iso: null,
      latitude: 1,
      longitude: 2,
      altitude: 3,
      positionStatus: 'present',
      disclosures: ['position'],
      allTags: {},
    };
    expect(removeLocation(exif)).toStrictEqual({
      make: 'Canon',
      iso: null,
      allTags: {},
    });
  });

  it.each([
    'EXIF:UserComment',
    'EXIF:XPComment',
    'EXIF:XPKeywords',
    'EXIF:XPTitle',
  ])('omits the free text in %s', key => {
    expect(removeLocation({allTags: {[key]: 'Paris'}}).allTags).toEqual({});
  });

  it('omits an allow-listed name outside the EXIF group', () => {
    expect(removeLocation({allTags: {'XMP:Model': 'Paris'}}).allTags).toEqual(
      {},
    );
  });

  it('keeps only the allow-listed tags', () => {
    const allTags = {
      'EXIF:Make': 'Canon',
      'EXIF:ImageDescription': 'Paris',
      'EXIF:OffsetTime': '+02:00',
      'GPS:GPSLatitude': '48.85',
      'XMP:VendorField': 'Paris',
    };
    expect(removeLocation({allTags}).allTags).toEqual({'EXIF:Make': 'Canon'});
  });
});
