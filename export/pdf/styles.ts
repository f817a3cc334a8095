import round from 'lodash/round';
import {rgb, type Color} from 'pdf-lib';
import type {PdfFontWeight} from '../../services/Services';

export interface TextStyle {
  weight: PdfFontWeight;
  size: number;
  lineHeight: number;
  color: Color;
}

// Lengths are in points. The page is A4.
export const PAGE = {width: 595.28, height: 841.89, margin: 44};
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_BOTTOM = PAGE.height - 60;
export const CARD = {gap: 8, padding: 12, radius: 8};
export const COLUMN_GAP = 24;

/** Enough to tell all 256 levels apart. */
const CHANNEL_DECIMALS = 3;

/** hex is `#RRGGBB`. */
export const parseColor = (hex: string): Color => {
  const [red, green, blue] = [1, 3, 5].map(offset =>
    round(parseInt(hex.slice(offset, offset + 2), 16) / 255, CHANNEL_DECIMALS),
  );
  return rgb(red, green, blue);
};

export const COLORS = {
  card: parseColor('#F3F3F4'),
  divider: parseColor('#DCDCE0'),
  textPrimary: parseColor('#151517'),
  textSecondary: parseColor('#5E5E66'),
  accent: parseColor('#0A62C9'),
};

const LINE_HEIGHT_RATIO = 1.45;

const createTextStyle = (
  size: number,
  weight: PdfFontWeight,
  color = COLORS.textPrimary,
): TextStyle => ({
  size,
  weight,
  color,
  lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
});

export const TEXT_STYLES = {
  title: createTextStyle(20, 'semibold'),
  value: createTextStyle(18, 'semibold'),
  figure: createTextStyle(14, 'semibold'),
  heading: createTextStyle(12, 'semibold'),
  body: createTextStyle(9.5, 'regular'),
  bodyStrong: createTextStyle(9.5, 'semibold'),
  bodySecondary: createTextStyle(9.5, 'regular', COLORS.textSecondary),
  caption: createTextStyle(8, 'regular', COLORS.textSecondary),
  captionStrong: createTextStyle(8, 'semibold'),
  small: createTextStyle(7, 'regular'),
};
