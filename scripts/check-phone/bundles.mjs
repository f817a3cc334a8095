import {existsSync, mkdirSync, readFileSync, realpathSync} from 'node:fs';
import {sep} from 'node:path';
import {
  assertNoProblems,
  OUTPUT_DIRECTORY,
  runCommand,
  runReactNativeScript,
} from './commands.mjs';

const HERMESC_HOSTS = {darwin: 'osx', linux: 'linux64', win32: 'win64'};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_HOSTS[process.platform]}-bin/hermesc`;
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'];

// Metro records real paths, which differ if node_modules is a symbolic link.
const forbiddenPrefixes = FORBIDDEN_DIRECTORIES.filter(existsSync).map(
  directory => realpathSync(directory) + sep,
);

const isForbidden = sourcePath =>
  forbiddenPrefixes.some(prefix => sourcePath.startsWith(prefix));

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
