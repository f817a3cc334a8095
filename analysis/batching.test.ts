import {runRowBatches, yieldAfterTimeSlice, yieldToEventLoop} from './batching';

afterEach(() => jest.restoreAllMocks());

const collectBatches = async (size, signal = new AbortController().signal) => {
  const batches = [];
  await runRowBatches(size, signal, ({start, end}) =>
    batches.push([start, end]),
  );
  return batches;
};

describe('yieldAfterTimeSlice', () => {
  it.each([
    [25, 0],
    [26, 1],
    [-60_000, 1],
  ])('after %i ms lets %i pending timers run', async (elapsedMs, expected) => {
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(100_000);
    await yieldToEventLoop();
    getTime.mockReturnValue(100_000 + elapsedMs);
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await yieldAfterTimeSlice();

    expect(onTimer).toHaveBeenCalledTimes(expected);
  });
});

describe('runRowBatches', () => {
  it('covers every row once', async () => {
    expect(await collectBatches({width: 2048, height: 17})).toEqual([
      [0, 8],
      [8, 16],
      [16, 17],
    ]);
  });

  it('takes one row at a time if a row exceeds the batch size', async () => {
    expect(await collectBatches({width: 100_000, height: 2})).toEqual([
      [0, 1],
      [1, 2],
    ]);
  });

  it('stops at the first batch after an abort', async () => {
    const controller = new AbortController();
    const processRows = jest.fn(() => controller.abort());

    const result = runRowBatches(
      {width: 2048, height: 100},
      controller.signal,
      processRows,
    );

    await expect(result).rejects.toThrow('signal was aborted');
    expect(processRows).toHaveBeenCalledTimes(1);
  });
});
