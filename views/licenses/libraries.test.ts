import fs from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import libraries from './libraries.json';

const readInstalledLicense = name => {
  const manifestPath = path.join(
    __dirname,
    '../../node_modules',
    name,
    'package.json',
  );
  return JSON.parse(fs.readFileSync(manifestPath, 'utf8')).license;
};

describe('libraries.json, which `npm run licenses` updates', () => {
  it('lists exactly the third-party dependencies', () => {
    const thirdPartyNames = Object.keys(dependencies).filter(
      name => !dependencies[name].startsWith('file:'),
    );

    expect(libraries.map(({name}) => name)).toEqual(thirdPartyNames);
  });

  it('gives each library the license of its installed version', () => {
    const mismatchedLibraries = libraries.filter(
      ({name, license}) => !license || license !== readInstalledLicense(name),
    );

    expect(mismatchedLibraries).toEqual([]);
  });
});
