/** A transform is `{x, y, scale}` around the viewport's center. These functions also run on the UI thread. */

const MAX_SCALE = 8;

/** Moves the content, but never an edge of it into the viewport. */
export function panTransform({ x, y, scale }, { width, height }, deltaX, deltaY) {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return {
    x: Math.min(Math.max(x + deltaX, -maxX), maxX),
    y: Math.min(Math.max(y + deltaY, -maxY), maxY),
    scale,
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focus` (in viewport coordinates) in position. */
export function zoomTransform(transform, viewport, factor, focus) {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const deltaX = (viewport.width / 2 + transform.x - focus.x) * growth;
  const deltaY = (viewport.height / 2 + transform.y - focus.y) * growth;
  return panTransform({ x: transform.x, y: transform.y, scale }, viewport, deltaX, deltaY);
}
