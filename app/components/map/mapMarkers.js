import { measureDistance } from '@bunkside/rules/distance.js';
import { PIN_STYLES } from '../../constants/map';
import PinMarker from './PinMarker';
import { createPointerMarker } from './PointerMarker';
import UserPositionDot from './UserPositionDot';

const EQUATOR_METRES_PER_PIXEL_AT_ZOOM_0 = 78_272;
const POINTER_TIP_RADIUS_PIXELS = 18;

function isUnderPointerTip(cluster, pin, zoom) {
  const metresPerPixel =
    (EQUATOR_METRES_PER_PIXEL_AT_ZOOM_0 * Math.cos((pin.lat * Math.PI) / 180)) / 2 ** zoom;
  return measureDistance(cluster, pin) < POINTER_TIP_RADIUS_PIXELS * metresPerPixel;
}

/** Returns the MapCanvas markers of the Map tab. `pointerPins` are drawn large, whether or not they are clustered. */
export function createMarkers({ clusters, zoom, pointerPins, userPosition, onPressCluster, onPressPin }) {
  const pointerIds = pointerPins.map((pin) => pin.id);
  const clusterMarkers = clusters
    .filter((cluster) => !pointerIds.includes(cluster.id))
    .map((cluster) => ({
      id: cluster.id,
      lat: cluster.lat,
      lng: cluster.lng,
      // A meeting point at reception hangs below the hostel's pointer, where it can still be pressed.
      anchor: pointerPins.some((pin) => isUnderPointerTip(cluster, pin, zoom)) ? 'top' : 'center',
      element: <PinMarker pins={cluster.pins} onPress={() => onPressCluster(cluster)} />,
    }));
  const pointerMarkers = pointerPins.map((pin) => {
    const { label, icon, tone } = PIN_STYLES[pin.category];
    return createPointerMarker(`pointer-${pin.id}`, pin, {
      icon,
      tone,
      'aria-label': `${pin.name}, ${label}`,
      onPress: () => onPressPin(pin),
    });
  });
  const userMarkers = userPosition ? [{ id: 'user', ...userPosition, element: <UserPositionDot /> }] : [];
  return [...userMarkers, ...clusterMarkers, ...pointerMarkers];
}
