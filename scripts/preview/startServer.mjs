import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const SERVER_PATH = fileURLToPath(
  new URL('../../dev/server.mjs', import.meta.url),
);
const ADDRESS_PATTERN = /Stillscope preview: (\S+)/;

/** Starts the preview on a free port, unless PREVIEW_URL names a running one. */
export const startServer = async () => {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, stop: () => {}};
  }
  const server = spawn(process.execPath, [SERVER_PATH], {
    env: {...process.env, PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = () => server.kill();
  process.on('exit', stop);
  const url = await new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', line => {
      const match = ADDRESS_PATTERN.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
    server.on('exit', exitCode =>
      reject(new Error(`${SERVER_PATH} exited with code ${exitCode}`)),
    );
  });
  return {url, stop};
};
