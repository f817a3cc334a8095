import {readFileSync} from 'node:fs';
import {parse} from 'plist';
import {analyticsUrl} from '../../app.json';
import {version} from '../../package.json';

const readPlist = name => parse(readFileSync(`ios/Stillscope/${name}`, 'utf8'));

describe('Info.plist', () => {
  const info = readPlist('Info.plist');

  it('explains exactly the permissions that the app uses', () => {
    const explainedKeys = Object.keys(info).filter(
      key => key.endsWith('UsageDescription') && info[key] !== '',
    );

    expect(explainedKeys).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSUserTrackingUsageDescription',
    ]);
  });

  it('refuses unencrypted connections to the internet', () => {
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('does not share the stored photos with Files or Finder', () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
  });
});

describe('the privacy manifest', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  it('gives a reason for each restricted API', () => {
    const reasons = manifest.NSPrivacyAccessedAPITypes.map(entry => [
      entry.NSPrivacyAccessedAPIType,
      entry.NSPrivacyAccessedAPITypeReasons,
    ]);

    // pod install adds the reasons that the libraries declare.
    expect(Object.fromEntries(reasons)).toMatchObject({
      NSPrivacyAccessedAPICategoryDiskSpace: expect.arrayContaining(['E174.1']),
      NSPrivacyAccessedAPICategoryFileTimestamp: expect.arrayContaining([
        'C617.1',
      ]),
      NSPrivacyAccessedAPICategorySystemBootTime: expect.arrayContaining([
        '35F9.1',
      ]),
      NSPrivacyAccessedAPICategoryUserDefaults: expect.arrayContaining([
        'CA92.1',
      ]),
    });
  });

  it('declares collected data if and only if analyticsUrl is set', () => {
    const declaresCollectedData =
      manifest.NSPrivacyCollectedDataTypes.length > 0;

    expect(declaresCollectedData).toBe(Boolean(analyticsUrl));
  });
});

describe('the Xcode project', () => {
  it('has the version of package.json in both configurations', () => {
    const project = readFileSync(
      'ios/Stillscope.xcodeproj/project.pbxproj',
      'utf8',
    );

    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
      version,
      version,
    ]);
  });
});
