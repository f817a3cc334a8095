import {existsSync, readFileSync} from 'node:fs';
import {
  assertNoProblems,
  OUTPUT_DIRECTORY,
  runReactNativeScript,
} from './commands.mjs';

const NATIVE_DIRECTORIES = {android: ['android'], ios: ['ios', 'apple']};
// react-native.config.js gives the reason.
const UNLINKED_PACKAGES = ['uilib-native'];

const hasNativeCode = (packageName, platform) =>
  NATIVE_DIRECTORIES[platform].some(directory =>
    existsSync(`node_modules/${packageName}/${directory}`),
  );

export const checkAutolinking = () => {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  const findProblems = platform =>
    Object.keys(dependencies)
      .filter(name => !UNLINKED_PACKAGES.includes(name))
      .filter(name => hasNativeCode(name, platform))
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`);
  assertNoProblems(Object.keys(NATIVE_DIRECTORIES).flatMap(findProblems));
};

export const checkCodegen = () => {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  ]);
};
