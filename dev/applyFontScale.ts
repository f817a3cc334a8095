import {Dimensions} from 'react-native';

// The icons, the status bar and the top bar.
const UNSCALED_SELECTOR = "[style*='antoutline'], [aria-hidden] > *, header *";

/** Imitates the system's text size, except that it ignores maxFontSizeMultiplier. */
export const applyFontScale = (fontScale: number) => {
  Object.assign(Dimensions.get('window'), {fontScale});

  // react-native-web sets dir="auto" on each Text and TextInput.
  const style = document.createElement('style');
  style.textContent = `[dir='auto']:not(${UNSCALED_SELECTOR}) {zoom: ${fontScale}}`;
  document.head.append(style);
};
