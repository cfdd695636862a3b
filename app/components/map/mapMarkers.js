import { PIN_STYLES } from '../../constants/map';
import { chooseMarkerAnchor } from '../../services/mapGeometry';
import PinMarker from './PinMarker';
import { createPointerMarker } from './PointerMarker';
import UserPositionDot from './UserPositionDot';

/** Returns the MapCanvas markers of the Map tab. `pointerPins` are drawn large, whether or not they are clustered. */
export function createMarkers({ clusters, zoom, pointerPins, userPosition, onPressCluster, onPressPin }) {
  const pointerIds = pointerPins.map((pin) => pin.id);
  const clusterMarkers = clusters
    .filter((cluster) => !pointerIds.includes(cluster.id))
    .map((cluster) => ({
      id: cluster.id,
      lat: cluster.lat,
      lng: cluster.lng,
      anchor: chooseMarkerAnchor(cluster, pointerPins, zoom),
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
