import {execFileSync} from 'node:child_process';

export const OUTPUT_DIRECTORY = 'out/phone';

/** Returns stdout, and throws if the exit status is not 0. */
export const runCommand = (executable, args) =>
  execFileSync(executable, args, {encoding: 'utf8', stdio: 'pipe'});

export const runReactNativeScript = (path, args) =>
  runCommand(process.execPath, [`node_modules/react-native/${path}`, ...args]);

export const assertNoProblems = problems => {
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
};
