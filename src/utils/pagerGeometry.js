/**
 * The geometry of a zoomable pager. A `zoom` is `{ scale, x, y }`, where x and y offset the image
 * from the center of the viewport. The worklets run on the UI thread.
 */
export const NO_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 4;
const SWIPE_PROJECTION_SECONDS = 0.2;

/** Returns the viewport size and the size of the largest image of `aspectRatio` that fits it. */
export function fitImage({ width, height }, aspectRatio) {
  const imageWidth = Math.min(width, height * aspectRatio);
  return {
    viewportWidth: width,
    viewportHeight: height,
    imageWidth,
    imageHeight: imageWidth / aspectRatio,
  };
}

function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the image by `deltaX` and `deltaY`, no further than its edges. */
export function panZoom({ scale, x, y }, deltaX, deltaY, frame) {
  'worklet';
  const maxX = Math.max(frame.imageWidth * scale - frame.viewportWidth, 0) / 2;
  const maxY =
    Math.max(frame.imageHeight * scale - frame.viewportHeight, 0) / 2;
  return {
    scale,
    x: clamp(x + deltaX, -maxX, maxX),
    y: clamp(y + deltaY, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps the image point at viewport position `focus` in place. */
export function scaleZoom(zoom, factor, focus, frame) {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  return panZoom(
    { scale, x: zoom.x, y: zoom.y },
    (zoom.x + frame.viewportWidth / 2 - focus.x) * growth,
    (zoom.y + frame.viewportHeight / 2 - focus.y) * growth,
    frame,
  );
}

/** Returns the page at which a swipe from `index` settles. `position` and `velocity` are in pages. */
export function getSwipeTarget({ index, position, velocity, pageCount }) {
  'worklet';
  const projectedIndex = Math.round(
    position + velocity * SWIPE_PROJECTION_SECONDS,
  );
  return clamp(
    projectedIndex,
    Math.max(index - 1, 0),
    Math.min(index + 1, pageCount - 1),
  );
}
