import throttle from 'lodash/throttle';
import {useEffect, useMemo, useState} from 'react';
import {type DerivedValue, useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Copies sharedValue to state at most once per intervalMs, ending on its last value. */
export const useThrottledValue = <Value>(
  sharedValue: DerivedValue<Value>,
  intervalMs: number,
): Value => {
  const [value, setValue] = useState(() => sharedValue.value);
  // With a leading call, lodash can run twice within one interval.
  const publishValue = useMemo(
    () => throttle(setValue, intervalMs, {leading: false}),
    [intervalMs],
  );

  useAnimatedReaction(
    () => sharedValue.value,
    nextValue => scheduleOnRN(publishValue, nextValue),
  );
  useEffect(() => () => publishValue.cancel(), [publishValue]);

  return value;
};
