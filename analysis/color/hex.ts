import type {RgbColor} from './types';

const formatChannel = (value: number) => value.toString(16).padStart(2, '0');

export const formatHex = ({r, g, b}: RgbColor) =>
  `#${[r, g, b].map(formatChannel).join('')}`.toUpperCase();
