import { clampZoom, getSwipeStep, IDENTITY_ZOOM, scaleZoom } from './viewerGeometry';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };
const LANDSCAPE_IMAGE = { width: 1600, height: 800 };

test('scaling keeps the image point at the focus fixed', () => {
  const zoom = scaleZoom(IDENTITY_ZOOM, 2, { x: 300, y: 250 }, VIEWPORT);
  expect(zoom).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.2, 1],
  [20, 5],
])('a factor of %d is limited to scale %d', (factor, expectedScale) => {
  expect(scaleZoom(IDENTITY_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('translation stops at the edge of the image', () => {
  expect(clampZoom({ scale: 2, x: 900, y: 0 }, LANDSCAPE_IMAGE, VIEWPORT).x).toBe(200);
});

test('an image that is shorter than the viewport stays vertically centred', () => {
  expect(clampZoom({ scale: 2, x: 0, y: -80 }, LANDSCAPE_IMAGE, VIEWPORT).y).toBe(0);
});

test.each([
  ['a long drag left', -200, 0, 1],
  ['a long drag right', 200, 0, -1],
  ['a short, fast swipe', -40, -900, 1],
  ['a short, slow drag', -40, -50, 0],
  ['a drag that reverses quickly', -100, 2000, 0],
])('getSwipeStep for %s', (_name, translationX, velocityX, expectedStep) => {
  expect(getSwipeStep(translationX, velocityX, VIEWPORT.width)).toBe(expectedStep);
});
