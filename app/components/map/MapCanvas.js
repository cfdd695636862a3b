import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import MapErrorBoundary from './MapErrorBoundary';

// Both renderers also report errors, such as one missing tile, beside a successful load.
const FAILURE_DELAYS_MS = { loading: 30_000, erroring: 3000 };
const VIEWPORT_DEBOUNCE_MS = 60;

/**
 * The app's one map. It loads the platform's MapRenderer on demand and passes it these props:
 * - `camera`: `{ lat, lng, zoom?, bottomPadding? }`. Each new object moves the map.
 * - `markers`: `{ id, lat, lng, element, anchor?, isRaised? }`. `anchor` is "center" or a side.
 * - `onPress`, `onLongPress`: receive `{ lat, lng }`.
 * - `isInteractive`, and `bottomInset`, the height that the attribution must clear.
 * `availability` is a ready useMapAvailability result. Once the camera rests, `onViewportChange` receives
 * `{ center, zoom, bounds }`, where `bounds` is `[west, south, east, north]`.
 */
export default function MapCanvas({
  availability,
  isInteractive = true,
  bottomInset = 0,
  onViewportChange,
  style,
  ...rendererProps
}) {
  const { config, reportFailure } = availability;
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [rendererModule, setRendererModule] = useState(null);
  const [loadState, setLoadState] = useState('loading');
  const viewportTimerRef = useRef(null);

  // Unlike React.lazy, this retries a failed download on the next mount.
  useEffect(() => {
    import('./MapRenderer').then(setRendererModule, reportFailure);
    return () => clearTimeout(viewportTimerRef.current);
  }, [reportFailure]);

  useEffect(() => {
    if (loadState === 'loaded') return;
    const timer = setTimeout(reportFailure, FAILURE_DELAYS_MS[loadState]);
    return () => clearTimeout(timer);
  }, [loadState, reportFailure]);

  function handleViewportChange(viewport) {
    clearTimeout(viewportTimerRef.current);
    viewportTimerRef.current = setTimeout(() => onViewportChange?.(viewport), VIEWPORT_DEBOUNCE_MS);
  }

  const MapRenderer = rendererModule?.default;
  return (
    <View testID="map" aria-busy={loadState !== 'loaded'} style={[styles.canvas, style]}>
      {loadState !== 'loaded' && <ActivityIndicator aria-label="Loading the map" color={colors.primary} />}
      {MapRenderer && (
        <MapErrorBoundary onFailure={reportFailure}>
          <MapRenderer
            accessToken={config.accessToken}
            themeConfig={config[scheme]}
            isInteractive={isInteractive}
            bottomInset={bottomInset}
            onLoad={() => setLoadState('loaded')}
            onError={() => setLoadState((state) => (state === 'loaded' ? state : 'erroring'))}
            onViewportChange={handleViewportChange}
            {...rendererProps}
          />
        </MapErrorBoundary>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.mutedTint },
}));
