import {formatPalette} from './paletteFormats';

const SWATCHES = [
  {hex: '#FF0000', r: 255, g: 0, b: 0, share: 2 / 3, rank: 1},
  {hex: '#0000FF', r: 0, g: 0, b: 255, share: 1 / 3, rank: 2},
];

it('lists one HEX value a line', () => {
  expect(formatPalette(SWATCHES, 'hex')).toBe('#FF0000\n#0000FF');
});

it('names CSS variables by rank', () => {
  expect(formatPalette(SWATCHES, 'css')).toBe(
    ':root {\n  --color-1: #FF0000;\n  --color-2: #0000FF;\n}',
  );
});

it('writes JSON with rounded shares', () => {
  expect(JSON.parse(formatPalette(SWATCHES, 'json'))).toEqual([
    {hex: '#FF0000', r: 255, g: 0, b: 0, share: 0.6667},
    {hex: '#0000FF', r: 0, g: 0, b: 255, share: 0.3333},
  ]);
});

it('draws one SVG square for each color', () => {
  expect(formatPalette(SWATCHES, 'svg').split('\n')).toEqual([
    '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100" viewBox="0 0 200 100">',
    '  <rect id="color-1" x="0" width="100" height="100" fill="#FF0000"/>',
    '  <rect id="color-2" x="100" width="100" height="100" fill="#0000FF"/>',
    '</svg>',
  ]);
});
