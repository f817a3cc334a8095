import {act, renderHook} from '@testing-library/react-native';
import times from 'lodash/times';
import {makeMutable} from 'react-native-reanimated';
import {useThrottledValue} from './useThrottledValue';

// Each pattern lasts one second.
const STEADY_DELAYS_MS = times(50, () => 20);
const BURST_DELAYS_MS = times(8, () => [20, 105]).flat();
const CLOCK_STEP_MS = 5;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Increments a shared value before each delay, and returns the rendered updates. */
const renderIncrements = async delaysMs => {
  const sharedValue = makeMutable(0);
  const renderedValues = [];
  renderHook(() => renderedValues.push(useThrottledValue(sharedValue, 100)));
  for (const delayMs of delaysMs) {
    sharedValue.value += 1;
    // One long act() would merge several updates into one render.
    for (let timeMs = 0; timeMs < delayMs; timeMs += CLOCK_STEP_MS) {
      await act(() => jest.advanceTimersByTimeAsync(CLOCK_STEP_MS));
    }
  }
  return renderedValues.slice(1);
};

it.each([
  ['steadily', STEADY_DELAYS_MS],
  ['in bursts', BURST_DELAYS_MS],
])(
  'updates 8 to 10 times a second for a value that changes %s',
  async (_pattern, delaysMs) => {
    const updates = await renderIncrements(delaysMs);

    expect([8, 9, 10]).toContain(updates.length);
  },
);

it('ends on the final value', async () => {
  const updates = await renderIncrements([20, 20, 20, 20, 20, 20, 20, 200]);

  expect(updates.at(-1)).toBe(8);
});
