import {findSharpTiles} from './focusMap';

it('returns the box of each tile that grades as good', () => {
  const sharpnessTiles = Object.assign(new Array(64).fill(299.9), {
    10: 300,
    63: 900,
  });

  expect(findSharpTiles({sharpnessTiles})).toEqual([
    {x: 0.25, y: 0.125, w: 0.125, h: 0.125},
    {x: 0.875, y: 0.875, w: 0.125, h: 0.125},
  ]);
});
