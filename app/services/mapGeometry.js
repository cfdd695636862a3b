import { ZOOM } from '../constants/map';

const WORLD_PIXELS_AT_ZOOM_0 = 512;
// The area in which a pointer hides most of a marker, measured from the pointer's tip.
const POINTER_PIXELS = { halfWidth: 26, tipHeight: 14, height: 60 };
// Fits the narrowest supported screen.
const VISIBLE_RADIUS_PIXELS = 135;
const REVEALED_PIN_COUNT = 3;

/** Returns the on-screen offset of `point` from `origin`. The approximation holds at the scale of a city. */
function measurePixelOffset(origin, point, zoom) {
  const pixelsPerDegree = (WORLD_PIXELS_AT_ZOOM_0 * 2 ** zoom) / 360;
  return {
    east: (point.lng - origin.lng) * pixelsPerDegree,
    north: ((point.lat - origin.lat) * pixelsPerDegree) / Math.cos((origin.lat * Math.PI) / 180),
  };
}

/** Returns the marker anchor that moves `point` out from under any of `pointers`, so that it can be pressed. */
export function chooseMarkerAnchor(point, pointers, zoom) {
  const { halfWidth, tipHeight, height } = POINTER_PIXELS;
  const offset = pointers
    .map((pointer) => measurePixelOffset(pointer, point, zoom))
    .find(({ east, north }) => Math.abs(east) < halfWidth && north > -tipHeight && north < height);
  if (!offset) return 'center';
  if (offset.north < tipHeight) return 'top';
  return offset.east > 0 ? 'left' : 'right';
}

/** Returns a camera that zooms out of `viewport` until the nearest `pins` show, or null when they already do. */
export function createRevealingCamera({ center, zoom }, pins) {
  const nearestDistances = pins
    .map((pin) => measurePixelOffset(center, pin, zoom))
    .map(({ east, north }) => Math.hypot(east, north))
    .sort((first, second) => first - second)
    .slice(0, REVEALED_PIN_COUNT);
  const scale = Math.max(0, ...nearestDistances) / VISIBLE_RADIUS_PIXELS;
  return scale > 1 ? { ...center, zoom: Math.max(ZOOM.world, zoom - Math.log2(scale)) } : null;
}
