import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { createMap, loadVendorFiles, moveCamera } from '../../services/maplibre';

/** Draws MapCanvas in browsers. */
export default function MapRenderer(props) {
  const [styleSheetText, setStyleSheetText] = useState(null);
  const reportError = useEffectEvent(() => props.onError());
  useEffect(() => {
    loadVendorFiles().then(setStyleSheetText, () => reportError());
  }, []);

  if (!styleSheetText) return null;
  return (
    <>
      {/* React inserts one element per `href`, however many maps render it. */}
      <style href="map" precedence="default">
        {styleSheetText + ATTRIBUTION_CSS}
      </style>
      <MapLibreView {...props} />
      {props.themeConfig.mapboxStyleUrl && <MapboxLogo bottomInset={props.bottomInset} />}
    </>
  );
}

function MapboxLogo({ bottomInset }) {
  return (
    <a
      className="mapboxgl-ctrl-logo"
      aria-label="Mapbox logo"
      href="https://www.mapbox.com/"
      target="_blank"
      rel="noreferrer"
      style={{ position: 'absolute', left: 8, bottom: bottomInset + 6 }}
    />
  );
}

function MapLibreView({ themeConfig: { style }, camera, markers, isInteractive, bottomInset, ...handlers }) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [drawnStyle, setDrawnStyle] = useState(null);
  const callHandler = useEffectEvent((name, payload) => handlers[name]?.(payload));
  const [initialOptions] = useState({ camera, isInteractive });

  useEffect(() => {
    const createdMap = createMap(containerRef.current, initialOptions, (name, payload) =>
      callHandler(name, payload),
    );
    setMap(createdMap);
    return () => createdMap?.remove();
  }, [initialOptions]);
  useEffect(() => {
    // A diff fails, with a console warning, if the theme changes while the previous style is loading.
    map?.setStyle(style, { diff: false }).once('idle', () => setDrawnStyle(style));
  }, [map, style]);
  useEffect(() => {
    if (map) moveCamera(map, camera);
  }, [map, camera]);

  return (
    <>
      <div
        ref={containerRef}
        aria-busy={drawnStyle !== style}
        style={{ position: 'absolute', inset: 0, '--bottom-inset': `${bottomInset}px` }}
      />
      {map &&
        markers.map((marker) => (
          <MapLibreMarker key={`${marker.id}:${marker.anchor}`} map={map} {...marker} />
        ))}
    </>
  );
}

function MapLibreMarker({ map, lat, lng, element, anchor = 'center', isRaised }) {
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), anchor }));
  useEffect(() => {
    marker.setLngLat([lng, lat]);
    marker.getElement().style.setProperty('z-index', isRaised ? 1 : 0);
  }, [marker, lat, lng, isRaised]);
  useEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [marker, map]);
  return createPortal(element, marker.getElement());
}

// The width limit keeps the attribution clear of MapboxLogo.
const ATTRIBUTION_CSS = `
  .maplibregl-map .maplibregl-ctrl-bottom-right {
    bottom: var(--bottom-inset);
    max-width: calc(100% - 96px);
    font-size: 10px;
    line-height: 13px;
    text-align: right;
  }
  .maplibregl-ctrl-attrib a { white-space: nowrap; }
`;
