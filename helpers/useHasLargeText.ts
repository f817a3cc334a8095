import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when the system's text size is too large for side-by-side layouts. */
export const useHasLargeText = (): boolean =>
  useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
