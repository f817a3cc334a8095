import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, type SharedValue} from 'react-native-reanimated';
import {MAX_INTENSITY} from '../../filters/colorMatrix';

export const THUMB_SIZE = 24;

/** Moves the thumb's center to the touch. travelWidth is the thumb's range in points. */
export const useSliderGesture = (
  intensity: SharedValue<number>,
  travelWidth: number,
  isEnabled: boolean,
) =>
  useMemo(() => {
    const moveThumb = ({x}: {x: number}) => {
      'worklet';
      const fraction = clamp((x - THUMB_SIZE / 2) / travelWidth, 0, 1);
      intensity.value = Math.round(fraction * MAX_INTENSITY);
    };
    return Gesture.Pan()
      .withTestId('intensityPan')
      .enabled(isEnabled && travelWidth > 0)
      .minDistance(0)
      .onBegin(moveThumb)
      .onUpdate(moveThumb)
      .onEnd(moveThumb);
  }, [intensity, travelWidth, isEnabled]);
