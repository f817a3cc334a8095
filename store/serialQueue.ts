import noop from 'lodash/noop';

/** Returns a function that runs each task after the previous one has settled. */
export const createSerialQueue = () => {
  let tail: Promise<void> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = tail.then(task);
    tail = result.then(noop, noop);
    return result;
  };
};
