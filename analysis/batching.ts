import type {Size} from './geometry';

/** start is inclusive and end is exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

// React Native fires timers only on a frame. A slice that ends shortly before
// the second 60 Hz frame (33 ms) leaves the thread idle for the least time.
const TIME_SLICE_MS = 26;
const PIXELS_PER_BATCH = 16384;

// Shared by all callers, so that consecutive loops don't add up their slices.
let sliceStartTime = 0;

/** Uses a timer: setImmediate is a microtask, which lets no touch event in. */
export const yieldToEventLoop = async () => {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  sliceStartTime = Date.now();
};

/** Yields only once the time slice is spent, so a loop can call it often. */
export const yieldAfterTimeSlice = async () => {
  // The absolute value covers a system clock that was set back.
  if (Math.abs(Date.now() - sliceStartTime) >= TIME_SLICE_MS) {
    await yieldToEventLoop();
  }
};

/** Precedes a batch of synchronous work. Rejects once signal is aborted. */
export const waitForNextBatch = async (signal: AbortSignal) => {
  await yieldAfterTimeSlice();
  if (signal.aborted) {
    throw new Error('signal was aborted');
  }
};

/** Calls processRows with consecutive ranges that cover every row once. */
export const runRowBatches = async (
  {width, height}: Size,
  signal: AbortSignal,
  processRows: (rows: IndexRange) => void,
) => {
  const rowsPerBatch = Math.ceil(PIXELS_PER_BATCH / width);
  for (let start = 0; start < height; start += rowsPerBatch) {
    await waitForNextBatch(signal);
    processRows({start, end: Math.min(start + rowsPerBatch, height)});
  }
};
