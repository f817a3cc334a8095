import {clampZoom, getPhotoPoint, NO_ZOOM, scaleZoom} from './zoom';

// A 2:1 photo, with 50 points of black above and below it.
const LAYOUT = {
  viewport: {width: 400, height: 300},
  frame: {x: 0, y: 50, width: 400, height: 200},
};

it('keeps the photo fixed under the focal point', () => {
  const focalPoint = {x: 100, y: 150};

  const zoom = scaleZoom(NO_ZOOM, 4, focalPoint, LAYOUT);

  expect(getPhotoPoint(focalPoint, zoom, LAYOUT)).toEqual({x: 0.25, y: 0.5});
});

it.each([
  [0.5, 1],
  [100, 12],
])('limits a scale of %d to %d', (factor, expected) => {
  expect(scaleZoom(NO_ZOOM, factor, {x: 0, y: 0}, LAYOUT).scale).toBe(expected);
});

it("stops a pan at the photo's edges", () => {
  expect(clampZoom({scale: 2, x: 50, y: -900}, LAYOUT)).toEqual({
    scale: 2,
    x: 0,
    y: -200,
  });
});

it('centers an axis on which the photo is shorter than the viewport', () => {
  expect(clampZoom({scale: 1.25, x: 0, y: 0}, LAYOUT).y).toBe(-37.5);
});

it('maps a point beside the photo to its nearest edge', () => {
  expect(getPhotoPoint({x: 200, y: 10}, NO_ZOOM, LAYOUT)).toEqual({
    x: 0.5,
    y: 0,
  });
});
