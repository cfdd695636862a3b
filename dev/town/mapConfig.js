import { createTownFeatures } from './features.js';
import { TOWN_CENTRE } from './grid.js';

// Keys are the `kind` property of the town's features, plus the colours of casings and labels.
const LIGHT_PALETTE = {
  countryside: '#E2EDD5',
  town: '#F5F2EB',
  water: '#A9D8EE',
  pond: '#A9D8EE',
  beach: '#F7EBC4',
  pier: '#F5F2EB',
  building: '#E8E2D6',
  park: '#C6E5B5',
  square: '#F2E6CF',
  path: '#FBFAF3',
  ferry: '#6FB2D6',
  street: '#FFFFFF',
  streetCasing: '#DFD8CA',
  avenue: '#FDE9B0',
  avenueCasing: '#E8C97E',
  streetLabel: '#6F695E',
  parkLabel: '#41703C',
  waterLabel: '#2F6F93',
  labelHalo: 'rgba(255, 255, 255, 0.85)',
};
const DARK_PALETTE = {
  countryside: '#16211A',
  town: '#1A201D',
  water: '#10303F',
  pond: '#10303F',
  beach: '#38362A',
  pier: '#333D38',
  building: '#232B27',
  park: '#1C3A25',
  square: '#2E2F27',
  path: '#3B5142',
  ferry: '#2C5C74',
  street: '#37423C',
  streetCasing: '#151A17',
  avenue: '#5A5238',
  avenueCasing: '#151A17',
  streetLabel: '#A9B5AD',
  parkLabel: '#8CC596',
  waterLabel: '#74B1CF',
  labelHalo: 'rgba(17, 22, 19, 0.85)',
};
// With no `glyphs` URL, MapLibre draws labels in the page's own font of this name.
const LABEL_FONT = ['PlusJakartaSans_500Medium'];

function createLayer(kind, type, properties) {
  return {
    id: `${kind}-${type}`,
    type,
    source: 'town',
    filter: ['==', ['get', 'kind'], kind],
    ...properties,
  };
}

/** `width` is in pixels at zoom 15, and doubles with each zoom level. */
function createLineLayer(kind, color, width) {
  const scaledWidth = ['interpolate', ['exponential', 2], ['zoom'], 11, width / 16, 19, width * 16];
  return createLayer(kind, 'line', {
    id: `${kind}-line-${width}`,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': scaledWidth },
  });
}

function createStyle(features, palette) {
  const createFillLayer = (kind) => createLayer(kind, 'fill', { paint: { 'fill-color': palette[kind] } });
  const createLabelLayer = (kind, color, layout) =>
    createLayer(kind, 'symbol', {
      minzoom: 13.5,
      layout: { 'text-field': ['get', 'name'], 'text-font': LABEL_FONT, 'text-size': 10.5, ...layout },
      paint: { 'text-color': color, 'text-halo-color': palette.labelHalo, 'text-halo-width': 1 },
    });
  const streetLayout = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-padding': 10 };

  return {
    version: 8,
    transition: { duration: 0 },
    sources: { town: { type: 'geojson', data: features } },
    layers: [
      { id: 'countryside', type: 'background', paint: { 'background-color': palette.countryside } },
      ...['town', 'water', 'beach', 'pier', 'building'].map(createFillLayer),
      createLayer('ferry', 'line', { paint: { 'line-color': palette.ferry, 'line-dasharray': [4, 4] } }),
      createLineLayer('street', palette.streetCasing, 7.5),
      createLineLayer('street', palette.street, 6),
      createLabelLayer('street', palette.streetLabel, streetLayout),
      ...['park', 'square', 'pond'].map(createFillLayer),
      createLineLayer('path', palette.path, 1.5),
      createLineLayer('avenue', palette.avenueCasing, 11),
      createLineLayer('avenue', palette.avenue, 9),
      createLabelLayer('avenue', palette.streetLabel, streetLayout),
      createLabelLayer('parkLabel', palette.parkLabel, { 'text-max-width': 5 }),
      createLabelLayer('waterLabel', palette.waterLabel, { 'text-size': 14, 'text-letter-spacing': 0.15 }),
    ],
  };
}

export function createTownMapConfig() {
  const features = createTownFeatures();
  return {
    enabled: true,
    // Mapbox's phone SDKs create no map view without a token, even for a style that loads nothing from Mapbox.
    accessToken: 'pk.development',
    defaultCamera: { ...TOWN_CENTRE, zoom: 14 },
    light: { mapboxStyleUrl: null, style: createStyle(features, LIGHT_PALETTE) },
    dark: { mapboxStyleUrl: null, style: createStyle(features, DARK_PALETTE) },
  };
}
