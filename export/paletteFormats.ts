import round from 'lodash/round';
import type {ColorSwatch} from '../analysis/color/types';

export type PaletteFormat = 'hex' | 'css' | 'json' | 'svg';

/** Pixels. */
const SVG_SWATCH_SIZE = 100;
const SHARE_DECIMALS = 4;

const formatHexList = (swatches: ColorSwatch[]): string =>
  swatches.map(({hex}) => hex).join('\n');

const formatCss = (swatches: ColorSwatch[]): string =>
  [
    ':root {',
    ...swatches.map(({rank, hex}) => `  --color-${rank}: ${hex};`),
    '}',
  ].join('\n');

const formatJson = (swatches: ColorSwatch[]): string =>
  JSON.stringify(
    swatches.map(({hex, r, g, b, share}) => ({
      hex,
      r,
      g,
      b,
      share: round(share, SHARE_DECIMALS),
    })),
    null,
    2,
  );

const formatSvg = (swatches: ColorSwatch[]): string => {
  const size = SVG_SWATCH_SIZE;
  const width = swatches.length * size;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${size}" viewBox="0 0 ${width} ${size}">`,
    ...swatches.map(
      ({rank, hex}, index) =>
        `  <rect id="color-${rank}" x="${index * size}" width="${size}" height="${size}" fill="${hex}"/>`,
    ),
    '</svg>',
  ].join('\n');
};

const FORMATTERS = {
  hex: formatHexList,
  css: formatCss,
  json: formatJson,
  svg: formatSvg,
};

export const formatPalette = (
  swatches: ColorSwatch[],
  format: PaletteFormat,
): string => FORMATTERS[format](swatches);
