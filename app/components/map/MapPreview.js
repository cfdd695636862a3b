import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { ZOOM } from '../../constants/map';
import { useHasEnteredWindow } from '../../hooks/useHasEnteredWindow';
import { useMapAvailability } from '../../hooks/useMapAvailability';
import { createThemedStyles } from '../../hooks/useTheme';
import MapCanvas from './MapCanvas';
import { createPointerMarker } from './PointerMarker';

/** A small still map of one point, started once it is scrolled into view. Renders nothing when no map is available. */
export default function MapPreview({ lat, lng }) {
  const availability = useMapAvailability();
  const camera = useMemo(() => ({ lat, lng, zoom: ZOOM.neighbourhood }), [lat, lng]);
  return availability.status === 'ready' ? (
    <PreviewFrame availability={availability} camera={camera} />
  ) : null;
}

function PreviewFrame({ availability, camera }) {
  const styles = useStyles();
  const frameRef = useRef(null);
  const hasEnteredWindow = useHasEnteredWindow(frameRef);
  return (
    <View ref={frameRef} testID="map-preview" style={styles.frame}>
      {hasEnteredWindow && (
        <MapCanvas
          availability={availability}
          camera={camera}
          markers={[createPointerMarker('pin', camera)]}
          isInteractive={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { height: 150, overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: colors.mutedTint },
}));
