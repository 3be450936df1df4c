import {
  NO_ZOOM,
  fitImage,
  getSwipeTarget,
  panZoom,
  scaleZoom,
} from '../../src/utils/pagerGeometry';

const FRAME = {
  viewportWidth: 400,
  viewportHeight: 600,
  imageWidth: 400,
  imageHeight: 200,
};
const CENTER = { x: 200, y: 300 };

test('a low viewport limits the image by its height', () => {
  expect(fitImage({ width: 800, height: 300 }, 2)).toMatchObject({
    imageWidth: 600,
    imageHeight: 300,
  });
});

test('scaling keeps the point under the focus in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 300 }, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

test.each([
  [0.2, 1],
  [10, 4],
])('a factor of %d is limited to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, FRAME).scale).toBe(expectedScale);
});

test('panning stops at the edges of the image', () => {
  expect(panZoom({ scale: 4, x: 0, y: 0 }, 5000, -5000, FRAME)).toEqual({
    scale: 4,
    x: 600,
    y: -100,
  });
});

test.each([
  ['a short, slow drag returns', { index: 2, position: 2.2, velocity: 0 }, 2],
  ['a long drag turns the page', { index: 2, position: 1.4, velocity: 0 }, 1],
  ['a fast flick turns one page', { index: 2, position: 2.1, velocity: 30 }, 3],
  ['the first page is a limit', { index: 0, position: -0.8, velocity: 0 }, 0],
  ['the last page is a limit', { index: 4, position: 4.8, velocity: 0 }, 4],
])('%s', (_, swipe, expectedIndex) => {
  expect(getSwipeTarget({ ...swipe, pageCount: 5 })).toBe(expectedIndex);
});
