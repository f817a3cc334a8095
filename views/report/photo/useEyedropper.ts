import type {SkImage} from '@shopify/react-native-skia';
import {useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {RgbColor} from '../../../analysis/color/types';
import type {Point} from '../../../analysis/geometry';
import {readPixelColor} from '../../../imaging/skia/readPixels';
import type {PhotoLayout} from './photoLayout';
import {getPhotoPoint, type Zoom} from './zoom';

const HOLD_DURATION_MS = 300;

/** Reads image's color where a held touch ends. A null image disables the gesture. */
export const useEyedropper = (
  image: SkImage | null,
  zoom: SharedValue<Zoom>,
  layout: PhotoLayout,
) => {
  const touchPoint = useSharedValue<Point | null>(null);
  const [pickedColor, setPickedColor] = useState<RgbColor | null>(null);

  const gesture = useMemo(() => {
    const pickColor = (photoPoint: Point) =>
      setPickedColor(image && readPixelColor(image, photoPoint));

    return Gesture.Pan()
      .withTestId('photo.eyedropper')
      .enabled(image !== null)
      .maxPointers(1)
      .activateAfterLongPress(HOLD_DURATION_MS)
      .onStart(({x, y}) => {
        touchPoint.value = {x, y};
      })
      .onUpdate(({x, y}) => {
        touchPoint.value = {x, y};
      })
      .onEnd((_event, isCompleted) => {
        // The magnifier shows touchPoint, and a lifting finger can slip off it.
        if (isCompleted && touchPoint.value) {
          scheduleOnRN(
            pickColor,
            getPhotoPoint(touchPoint.value, zoom.value, layout),
          );
        }
        touchPoint.value = null;
      });
  }, [image, zoom, layout, touchPoint]);

  return {gesture, touchPoint, pickedColor};
};
