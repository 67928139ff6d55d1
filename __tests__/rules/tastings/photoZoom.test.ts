import { applyPan, applyPinch, INITIAL_ZOOM } from '@/components/photos/zoom';

const VIEWPORT = { width: 400, height: 800, photoAspectRatio: 1 };

test.each([
  [0.5, 1],
  [2, 2],
  [9, 4],
])('a pinch by %d gives scale %d', (scaleChange, expected) => {
  const actual = applyPinch(INITIAL_ZOOM, { scaleChange, focalX: 200, focalY: 400 }, VIEWPORT);

  expect(actual.scale).toBe(expected);
});

test('a pinch keeps its focal point stationary', () => {
  const actual = applyPinch(INITIAL_ZOOM, { scaleChange: 2, focalX: 300, focalY: 400 }, VIEWPORT);

  expect(actual).toEqual({ scale: 2, x: -100, y: 0 });
});

test.each([
  [1, { x: 0, y: 0 }],
  [2, { x: 200, y: 0 }],
  [3, { x: 400, y: -200 }],
])('a pan at scale %d stops at the edge of the photo', (scale, expected) => {
  const actual = applyPan({ ...INITIAL_ZOOM, scale }, { x: 900, y: -900 }, VIEWPORT);

  expect(actual).toMatchObject(expected);
});
