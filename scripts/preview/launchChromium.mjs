import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LAUNCH_FLAGS = [
  // No host name resolves, so the app runs as it would in airplane mode.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
  '--disable-quic',
  '--use-fake-device-for-media-stream',
];

const findExecutablePath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);

export const launchChromium = () => {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutablePath();
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is unset, and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return chromium.launch({executablePath, args: LAUNCH_FLAGS});
};
