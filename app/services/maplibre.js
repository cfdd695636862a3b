// Imported by MapRenderer.web.js alone. A second importer would move maplibre-gl into the start-up bundle.
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { CAMERA_DURATION_MS, ZOOM } from '../constants/map';

// scripts/copyMapFiles.mjs fills this directory.
const VENDOR_PATH = '/app/vendor';
const MOUSE_HOLD_MS = 500;

let styleSheetText = null;

async function fetchVendorFile(fileName) {
  const response = await fetch(`${VENDOR_PATH}/${fileName}`);
  // A Wi-Fi login page answers any request with status 200.
  const isHtml = response.headers.get('content-type')?.startsWith('text/html');
  if (!response.ok || isHtml)
    throw new Error(`Unexpected response for ${fileName}: status ${response.status}`);
  return response.text();
}

/**
 * Downloads MapLibre's worker and resolves with its CSS. Call it before createMap. A failure rejects, whereas
 * a failed `<link>` or worker URL is reported as a global error.
 */
export async function loadVendorFiles() {
  if (styleSheetText) return styleSheetText;
  const [workerSource, ...styleSheets] = await Promise.all(
    ['maplibre-gl-worker.mjs', 'maplibre-gl.css', 'mapbox-gl.css'].map(fetchVendorFile),
  );
  setWorkerUrl(URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })));
  styleSheetText = styleSheets.join('\n');
  return styleSheetText;
}

function convertToPoint({ lngLat }) {
  const { lat, lng } = lngLat.wrap();
  return { lat, lng };
}

/** MapLibre fires "contextmenu" for a held finger and a right click, but not for a held mouse button. */
function listenForMouseHold(map, listener) {
  let timer;
  map.on('mousedown', (event) => {
    if (event.originalEvent.button === 0) timer = setTimeout(listener, MOUSE_HOLD_MS, event);
  });
  for (const type of ['mouseup', 'mouseout', 'movestart', 'remove']) map.on(type, () => clearTimeout(timer));
}

function forwardEvents(map, callHandler) {
  // Events on markers bubble to the map too.
  const createPressListener = (handlerName) => (event) => {
    const isOnMarker = Boolean(event.originalEvent.target?.closest('.maplibregl-marker'));
    if (!isOnMarker) callHandler(handlerName, convertToPoint(event));
  };
  function reportViewport() {
    const { lat, lng } = map.getCenter().wrap();
    callHandler('onViewportChange', {
      center: { lat, lng },
      bounds: map.getBounds().toArray().flat(),
      zoom: map.getZoom(),
    });
  }

  map.on('click', createPressListener('onPress'));
  map.on('contextmenu', createPressListener('onLongPress'));
  listenForMouseHold(map, createPressListener('onLongPress'));
  map.on('moveend', reportViewport);
  // The "load" event also fires when every tile has failed.
  map.on('sourcedata', ({ tile }) => tile && callHandler('onLoad'));
  map.on('error', () => callHandler('onError'));
  reportViewport();
}

/** Returns a map with no style, or null without WebGL 2. Its events reach `callHandler(handlerName, payload)`. */
export function createMap(container, { camera, isInteractive }, callHandler) {
  let map;
  try {
    map = new MapLibreMap({
      container,
      center: [camera.lng, camera.lat],
      zoom: camera.zoom ?? ZOOM.street,
      maxZoom: ZOOM.max,
      maxPitch: 0,
      dragRotate: false,
      interactive: isInteractive,
      attributionControl: { compact: false },
    });
  } catch {
    callHandler('onError');
    return null;
  }
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  forwardEvents(map, callHandler);
  return map;
}

export function moveCamera(map, { lat, lng, zoom = map.getZoom(), bottomPadding = 0 }) {
  map.easeTo({ center: [lng, lat], zoom, offset: [0, -bottomPadding / 2], duration: CAMERA_DURATION_MS });
}
