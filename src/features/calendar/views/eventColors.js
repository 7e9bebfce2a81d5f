/** Returns the translucent fill of an event in a calendar of `color`, which is #RRGGBB. */
export function getEventFill(color) {
  return `${color}3D`;
}
