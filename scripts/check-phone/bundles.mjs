import {mkdirSync, readFileSync} from 'node:fs';
import {resolve, sep} from 'node:path';
import {
  assertNoProblems,
  OUTPUT_DIRECTORY,
  runCommand,
  runReactNativeScript,
} from './commands.mjs';

const HERMESC_HOSTS = {darwin: 'osx', linux: 'linux64', win32: 'win64'};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_HOSTS[process.platform]}-bin/hermesc`;
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'];

const isForbidden = sourcePath =>
  FORBIDDEN_DIRECTORIES.some(directory =>
    sourcePath.startsWith(resolve(directory) + sep),
  );

const checkBundle = platform => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle also leave minification to hermesc.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertNoProblems(
    sources.filter(isForbidden).map(path => `${bundlePath} contains ${path}`),
  );
  runCommand(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
};

export const checkBundles = () => {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  checkBundle('ios');
  checkBundle('android');
};
