// Writes the Licenses screen's list from the installed dependencies.
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'views/licenses/libraries.json';
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_PATTERN = /^\s*Copyright:? (?:\([cC]\) |© )?(.+)$/m;

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const readCopyrights = packageDirectory =>
  fs
    .readdirSync(packageDirectory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName =>
      fs.readFileSync(path.join(packageDirectory, fileName), 'utf8'),
    )
    .map(licenseText => licenseText.match(COPYRIGHT_PATTERN))
    .filter(match => match !== null)
    .map(([, holder]) => `© ${holder.trim()}`);

const describeLibrary = name => {
  const packageDirectory = path.join('node_modules', name);
  const {license} = readJson(path.join(packageDirectory, 'package.json'));
  const copyright = readCopyrights(packageDirectory).join(', ') || undefined;
  return {name, license, copyright};
};

const libraries = Object.entries(readJson('package.json').dependencies)
  .filter(([, version]) => !version.startsWith('file:'))
  .map(([name]) => describeLibrary(name));

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(libraries, null, 2)}\n`);
