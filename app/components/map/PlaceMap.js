import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { ZOOM } from '../../constants/map';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useUserPosition } from '../../hooks/useUserPosition';
import { createClusterFinder } from '../../services/pinClusters';
import ClusterSheet from '../Modal/ClusterSheet';
import MapCanvas from './MapCanvas';
import MapControls from './MapControls';
import { createMarkers } from './mapMarkers';
import PinCard from './PinCard';

const ATTRIBUTION_HEIGHT = 28;
// The part of the map under the header's corners and the filter chips.
const TOP_COVERED_HEIGHT = 130;

/** The map view of the Map tab. `mapPins` is a useMapPins result, and `children` float at the top. */
export default function PlaceMap({ mapPins, availability, onLongPress, children }) {
  const { hostelPin, visiblePins, selectedPin, selectPin, meetingPoints } = mapPins;
  const bottomInset = useBottomInset();
  const { position: userPosition, locateUser } = useUserPosition();
  const [viewport, setViewport] = useState(null);
  const [openCluster, setOpenCluster] = useState(null);
  const [cardHeight, setCardHeight] = useState(0);
  const paddingBottom = bottomInset + ATTRIBUTION_HEIGHT;
  const [camera, moveCamera] = useMapCamera(mapPins, {
    viewport,
    bottomPadding: Math.max(0, paddingBottom + cardHeight - TOP_COVERED_HEIGHT),
  });
  const findClusters = useMemo(() => createClusterFinder(visiblePins), [visiblePins]);
  const clusters = useMemo(() => (viewport ? findClusters(viewport) : []), [findClusters, viewport]);

  function handleClusterPress(cluster) {
    if (cluster.pins.length === 1) return selectPin(cluster.pins[0]);
    if (cluster.expansionZoom === null) return setOpenCluster(cluster);
    selectPin(null);
    moveCamera(cluster, cluster.expansionZoom);
  }

  async function showUserPosition() {
    const position = await locateUser();
    if (position) moveCamera(position, ZOOM.street);
  }

  const markers = createMarkers({
    clusters,
    zoom: viewport?.zoom,
    pointerPins: selectedPin && selectedPin !== hostelPin ? [hostelPin, selectedPin] : [hostelPin],
    userPosition,
    onPressCluster: handleClusterPress,
    onPressPin: selectPin,
  });

  return (
    <>
      <View style={[styles.overlay, { paddingBottom }]}>
        {children}
        <View style={styles.footer}>
          {selectedPin ? (
            <PinCard
              pin={selectedPin}
              onClose={() => selectPin(null)}
              onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
            />
          ) : (
            <MapControls
              meetingPoints={meetingPoints}
              onLocateUser={showUserPosition}
              onShowHostel={() => moveCamera(hostelPin, ZOOM.neighbourhood)}
            />
          )}
        </View>
      </View>
      <MapCanvas
        availability={availability}
        camera={camera}
        markers={markers}
        bottomInset={bottomInset}
        onPress={() => selectPin(null)}
        onLongPress={onLongPress}
        onViewportChange={setViewport}
        style={styles.canvas}
      />
      {openCluster && (
        <ClusterSheet pins={openCluster.pins} onSelect={selectPin} onClose={() => setOpenCluster(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -RADIUS.panel, right: 0, bottom: 0, left: 0 },
  overlay: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  // The top margin leaves room for the selected pin above a tall card.
  footer: {
    flex: 1,
    justifyContent: 'flex-end',
    marginTop: 60,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
