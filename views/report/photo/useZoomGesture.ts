import {useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useAnimatedReaction,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {TIMING} from '../../../helpers/theme';
import type {PhotoLayout} from './photoLayout';
import {clampZoom, NO_ZOOM, scaleZoom, type Zoom} from './zoom';

const DOUBLE_TAP_SCALE = 3;
// Below the scroll view's own threshold, so that a drag pans instead of scrolling.
const PAN_MIN_DISTANCE = 6;

/** Pinch and double tap zoom, and a drag pans while zoomed. */
export const useZoomGesture = (
  zoom: SharedValue<Zoom>,
  layout: PhotoLayout,
) => {
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => zoom.value.scale > 1,
    (isZoomedNow, wasZoomed) => {
      if (wasZoomed !== null && isZoomedNow !== wasZoomed) {
        scheduleOnRN(setIsZoomed, isZoomedNow);
      }
    },
  );

  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('photo.pinch')
      .onChange(({scaleChange, focalX, focalY}) => {
        zoom.value = scaleZoom(
          zoom.value,
          scaleChange,
          {x: focalX, y: focalY},
          layout,
        );
      });
    const pan = Gesture.Pan()
      .withTestId('photo.pan')
      .enabled(isZoomed)
      .minDistance(PAN_MIN_DISTANCE)
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {scale, x, y} = zoom.value;
        zoom.value = clampZoom({scale, x: x + changeX, y: y + changeY}, layout);
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({x, y}) => {
        const target =
          zoom.value.scale > 1
            ? NO_ZOOM
            : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, {x, y}, layout);
        zoom.value = withTiming(target, TIMING);
      });
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);
  }, [zoom, layout, isZoomed]);
};
