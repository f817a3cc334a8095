import {useWindowDimensions} from 'react-native';
import type {EdgeInsets} from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 812;
const NOTCHED_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const HOME_BUTTON_INSETS = {top: 20, right: 0, bottom: 0, left: 0};

/** The safe-area insets of an iPhone as tall as the window. */
export const usePhoneInsets = (): EdgeInsets =>
  useWindowDimensions().height >= MIN_NOTCHED_HEIGHT
    ? NOTCHED_INSETS
    : HOME_BUTTON_INSETS;
