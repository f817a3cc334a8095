import type {RgbColor} from './types';

// The constants are those of WCAG 2's relative luminance and contrast ratio.

const linearizeChannel = (value: number) => {
  const fraction = value / 255;
  return fraction <= 0.04045
    ? fraction / 12.92
    : ((fraction + 0.055) / 1.055) ** 2.4;
};

const computeLuminance = ({r, g, b}: RgbColor) =>
  0.2126 * linearizeChannel(r) +
  0.7152 * linearizeChannel(g) +
  0.0722 * linearizeChannel(b);

const computeContrastRatio = (lighter: number, darker: number) =>
  (lighter + 0.05) / (darker + 0.05);

/** The result has a contrast ratio of at least 4.5 on any background. */
export const getReadableTextColor = (
  background: RgbColor,
): '#000000' | '#FFFFFF' => {
  const luminance = computeLuminance(background);
  return computeContrastRatio(luminance, 0) >=
    computeContrastRatio(1, luminance)
    ? '#000000'
    : '#FFFFFF';
};
