import type {TextStyle} from 'react-native';
import type {Grade} from '../analysis/quality/types';

export const DARK_COLORS = {
  background: '#0E0E0F',
  surface: '#1B1B1D',
  surfaceRaised: '#2A2A2D',
  divider: '#323236',
  textPrimary: '#F5F5F6',
  textSecondary: '#A3A3AA',
  accent: '#6EC1FF',
  onAccent: '#04121D',
  success: '#5BD68A',
  warning: '#F5C451',
  danger: '#FF7D73',
};

export type ThemeColors = typeof DARK_COLORS;

export type ColorRole = keyof ThemeColors;

export const LIGHT_COLORS: ThemeColors = {
  background: '#F3F3F4',
  surface: '#FFFFFF',
  surfaceRaised: '#E7E7EA',
  divider: '#DCDCE0',
  textPrimary: '#151517',
  textSecondary: '#5E5E66',
  accent: '#0A62C9',
  onAccent: '#FFFFFF',
  success: '#146C36',
  warning: '#7D5400',
  danger: '#B3261E',
};

/** The top bar, the camera and the area around a photo ignore the theme. */
export const FIXED_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  scrim: '#000000A6',
  transparent: '#00000000',
};

export const CHANNEL_COLORS = {r: '#FF5A52', g: '#3FCF6E', b: '#4D9BFF'};

export const OVERLAY_COLORS = {
  object: DARK_COLORS.accent,
  text: '#1E8FFF',
  focus: DARK_COLORS.success,
};

export const CLIPPING_COLORS = {
  highlight: {r: 255, g: 45, b: 85},
  shadow: {r: 30, g: 110, b: 255},
};

export const GRADE_COLOR_ROLES: Record<Grade, ColorRole> = {
  good: 'success',
  fair: 'warning',
  poor: 'danger',
};

export const TYPOGRAPHY = {
  value: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  figure: {fontSize: 19, lineHeight: 24, fontWeight: '700'},
  headline: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  button: {fontSize: 16, lineHeight: 21, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  subhead: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  label: {fontSize: 12, lineHeight: 16},
  labelStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADIUS = {
  thumbnail: 10,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
};

export const MIN_HEIGHT = {touchTarget: 44, row: 48, button: 52};

/** Reanimated skips timed animations while Reduce Motion is on. */
export const TIMING = {duration: 220};
