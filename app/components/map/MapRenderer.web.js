import { Marker } from 'maplibre-gl';
import { Suspense, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { createMap, LOGO_STYLE_SHEET_URL, moveCamera, STYLE_SHEET_URL } from '../../services/maplibre';

/** Draws MapCanvas in browsers. React suspends until the style sheet has loaded. */
export default function MapRenderer(props) {
  return (
    <Suspense>
      <link rel="stylesheet" href={STYLE_SHEET_URL} precedence="default" />
      <MapLibreView {...props} />
      {props.themeConfig.mapboxStyleUrl && <MapboxLogo bottomInset={props.bottomInset} />}
    </Suspense>
  );
}

function MapboxLogo({ bottomInset }) {
  return (
    <>
      <link rel="stylesheet" href={LOGO_STYLE_SHEET_URL} precedence="default" />
      <a
        className="mapboxgl-ctrl-logo"
        aria-label="Mapbox logo"
        href="https://www.mapbox.com/"
        target="_blank"
        rel="noreferrer"
        style={{ position: 'absolute', left: 8, bottom: bottomInset + 6 }}
      />
    </>
  );
}

function MapLibreView({ themeConfig: { style }, camera, markers, isInteractive, bottomInset, ...handlers }) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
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
    map?.setStyle(style);
  }, [map, style]);
  useEffect(() => {
    if (map) moveCamera(map, camera);
  }, [map, camera]);

  return (
    <>
      <style>{ATTRIBUTION_CSS}</style>
      <div
        ref={containerRef}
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

const ATTRIBUTION_CSS = '.maplibregl-map .maplibregl-ctrl-bottom-right { bottom: var(--bottom-inset); }';
