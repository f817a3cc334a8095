import {AppState} from 'react-native';

const TICK_INTERVAL_MS = 1000;

export const isInBackground = () => AppState.currentState === 'background';

/** Resolves when the app next becomes active, or when signal aborts. */
export const waitForForeground = (signal: AbortSignal) =>
  new Promise<void>(resolve => {
    const stopWaiting = () => {
      subscription.remove();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    };
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        stopWaiting();
      }
    });
    signal.addEventListener('abort', stopWaiting);
  });

/**
 * Settles as work does, but rejects when signal aborts or after timeoutMs in
 * the foreground. It counts ticks, because the clock also advances while the
 * process is suspended.
 */
export const applyForegroundTimeout = <Result>(
  work: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
) => {
  let timer: ReturnType<typeof setInterval>;
  let foregroundMs = 0;
  return new Promise<Result>((resolve, reject) => {
    timer = setInterval(() => {
      foregroundMs += isInBackground() ? 0 : TICK_INTERVAL_MS;
      if (foregroundMs >= timeoutMs) {
        reject(new Error(`work exceeded timeoutMs of ${timeoutMs}`));
      }
    }, TICK_INTERVAL_MS);
    signal.addEventListener('abort', () => reject(new Error('signal aborted')));
    work.then(resolve, reject);
  }).finally(() => clearInterval(timer));
};
