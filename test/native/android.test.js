import {existsSync, readFileSync} from 'node:fs';
import {DOMParser} from '@xmldom/xmldom';
import {dependencies} from '../../package.json';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const OFFLINE_MANIFEST = 'android/app/src/offline/AndroidManifest.xml';
const EXTRACTION_RULES =
  'android/app/src/main/res/xml/data_extraction_rules.xml';

const findElements = (path, tagName) => {
  const xml = new DOMParser().parseFromString(
    readFileSync(path, 'utf8'),
    'text/xml',
  );
  return Array.from(xml.getElementsByTagName(tagName));
};

const getName = element => element.getAttribute('android:name');

const isRemoval = element => element.getAttribute('tools:node') === 'remove';

const listRemovedNames = (path, tagName) =>
  findElements(path, tagName).filter(isRemoval).map(getName);

/** The permissions of the app and of its npm dependencies, less the app's removals. */
const listMergedPermissions = () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const removedNames = listRemovedNames(MAIN_MANIFEST, 'uses-permission');
  const names = [MAIN_MANIFEST, ...libraryManifests]
    .flatMap(path => findElements(path, 'uses-permission'))
    .map(getName)
    .filter(name => !removedNames.includes(name));
  return [...new Set(names)].sort();
};

describe('the app module', () => {
  it('packages the Hermes engine', () => {
    expect(readFileSync('android/app/build.gradle', 'utf8')).toMatch(
      /^\s*implementation\("com.facebook.react:hermes-android"\)$/m,
    );
  });
});

describe('Android permissions', () => {
  it('are only those that the app uses, including what libraries add', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.ACCESS_MEDIA_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ])('limit %s to API 28', name => {
    const permission = findElements(MAIN_MANIFEST, 'uses-permission').find(
      element => getName(element) === name,
    );

    expect(permission.getAttribute('android:maxSdkVersion')).toBe('28');
  });

  it('lose INTERNET in the offline manifest', () => {
    expect(listRemovedNames(OFFLINE_MANIFEST, 'uses-permission')).toEqual([
      'android.permission.INTERNET',
    ]);
  });
});

describe("ML Kit's uploader", () => {
  it.each([
    ['service', 'backends.TransportBackendDiscovery'],
    ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
    [
      'receiver',
      'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ],
  ])('has its %s %s removed', (tagName, className) => {
    expect(listRemovedNames(MAIN_MANIFEST, tagName)).toContain(
      `com.google.android.datatransport.runtime.${className}`,
    );
  });
});

describe('Android backup', () => {
  it.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attributeName, expected) => {
    const [application] = findElements(MAIN_MANIFEST, 'application');

    expect(application.getAttribute(attributeName)).toBe(expected);
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    tagName => {
      const [rules] = findElements(EXTRACTION_RULES, tagName);

      const exclusions = Array.from(
        rules.getElementsByTagName('exclude'),
        rule => [rule.getAttribute('domain'), rule.getAttribute('path')],
      );

      expect(Object.fromEntries(exclusions)).toEqual({
        root: '.',
        file: '.',
        database: '.',
        sharedpref: '.',
        external: '.',
      });
    },
  );
});
