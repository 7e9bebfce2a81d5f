import { panTransform, zoomTransform } from './zoom';

const VIEWPORT = { width: 400, height: 800 };

test('keeps the content under the focus in position', () => {
  expect(zoomTransform({ x: 0, y: 0, scale: 1 }, VIEWPORT, 2, { x: 100, y: 500 })).toEqual({
    x: 100,
    y: -100,
    scale: 2,
  });
});

test('stops a pan at the edge of the content', () => {
  expect(panTransform({ x: 0, y: 0, scale: 2 }, VIEWPORT, 900, -900)).toEqual({ x: 200, y: -400, scale: 2 });
});
