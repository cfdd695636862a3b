import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { ZOOM } from '../../constants/map';
import { useMapAvailability } from '../../hooks/useMapAvailability';
import MapCanvas from './MapCanvas';
import { createPointerMarker } from './PointerMarker';

/** A small still map of one point. Renders nothing when no map is available. */
export default function MapPreview({ lat, lng }) {
  const availability = useMapAvailability();
  const camera = useMemo(() => ({ lat, lng, zoom: ZOOM.neighbourhood }), [lat, lng]);
  if (availability.status !== 'ready') return null;
  return (
    <MapCanvas
      availability={availability}
      camera={camera}
      markers={[createPointerMarker('pin', camera)]}
      isInteractive={false}
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({ preview: { height: 150, borderRadius: RADIUS.lg } });
