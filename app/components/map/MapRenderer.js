import Mapbox from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { CAMERA_DURATION_MS, ZOOM } from '../../constants/map';
import { isMotionReduced } from '../../services/motion';

const ANCHORS = {
  center: { x: 0.5, y: 0.5 },
  top: { x: 0.5, y: 0 },
  right: { x: 1, y: 0.5 },
  bottom: { x: 0.5, y: 1 },
  left: { x: 0, y: 0.5 },
};

function convertToCameraStop({ lat, lng, zoom, bottomPadding = 0 }) {
  return {
    centerCoordinate: [lng, lat],
    zoomLevel: zoom,
    padding: { paddingTop: 0, paddingRight: 0, paddingBottom: bottomPadding, paddingLeft: 0 },
  };
}

function convertToPoint(feature) {
  const [lng, lat] = feature.geometry.coordinates;
  return { lat, lng };
}

/** On Android, setTelemetryEnabled creates a map view, so the token must be set first. */
async function configureMapbox(accessToken) {
  await Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
}

/** Draws MapCanvas on phones. */
export default function MapRenderer({ accessToken, ...mapProps }) {
  const [isConfigured, setIsConfigured] = useState(false);
  const reportError = useEffectEvent(() => mapProps.onError());
  useEffect(() => {
    configureMapbox(accessToken).then(
      () => setIsConfigured(true),
      () => reportError(),
    );
  }, [accessToken]);
  return isConfigured ? <MapboxView {...mapProps} /> : null;
}

function MapboxView({ themeConfig, camera, markers, isInteractive, bottomInset, ...handlers }) {
  const cameraRef = useRef(null);
  // MapView mounts its Camera only after layout, so earlier moves must reach it as the default.
  const defaultStop = useMemo(() => convertToCameraStop({ zoom: ZOOM.street, ...camera }), [camera]);
  const animationDuration = isMotionReduced() ? 0 : CAMERA_DURATION_MS;
  const styleProps = useMemo(() => {
    const { mapboxStyleUrl, style } = themeConfig;
    return mapboxStyleUrl ? { styleURL: mapboxStyleUrl } : { styleJSON: JSON.stringify(style) };
  }, [themeConfig]);

  useEffect(() => {
    cameraRef.current?.setCamera({
      ...convertToCameraStop(camera),
      animationMode: 'easeTo',
      animationDuration,
    });
  }, [camera, animationDuration]);

  function reportViewport({ properties: { center, bounds, zoom } }) {
    const [lng, lat] = center;
    handlers.onViewportChange({ center: { lat, lng }, bounds: [...bounds.sw, ...bounds.ne], zoom });
  }

  return (
    <Mapbox.MapView
      {...styleProps}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      // An Android SurfaceView ignores the rounded corners and the opacity of its ancestors.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: bottomInset + SPACING.xs, left: SPACING.sm }}
      attributionPosition={{ bottom: bottomInset + SPACING.xs, right: SPACING.sm }}
      onPress={(feature) => handlers.onPress?.(convertToPoint(feature))}
      onLongPress={(feature) => handlers.onLongPress?.(convertToPoint(feature))}
      onCameraChanged={reportViewport}
      onMapIdle={reportViewport}
      onDidFinishLoadingMap={handlers.onLoad}
      onMapLoadingError={handlers.onError}
    >
      <Mapbox.Camera ref={cameraRef} defaultSettings={defaultStop} maxZoomLevel={ZOOM.max} />
      {markers.map(({ id, lat, lng, element, anchor = 'center', isRaised }) => (
        <Mapbox.MarkerView
          key={id}
          coordinate={[lng, lat]}
          anchor={ANCHORS[anchor]}
          isSelected={isRaised}
          allowOverlap
        >
          {element}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}
