const WORLD_CAMERA = { lat: 25, lng: 10, zoom: 1 };
const ATTRIBUTION = [
  '<a href="https://www.mapbox.com/about/maps/" target="_blank">© Mapbox</a>',
  '<a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap</a>',
  '<a href="https://apps.mapbox.com/feedback/" target="_blank">Improve this map</a>',
].join(' ');

function createThemeConfig(styleId, accessToken) {
  const tileUrl = `https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/512/{z}/{x}/{y}@2x?access_token=${accessToken}`;
  return {
    mapboxStyleUrl: `mapbox://styles/mapbox/${styleId}`,
    style: {
      version: 8,
      sources: { mapbox: { type: 'raster', tiles: [tileUrl], tileSize: 512, attribution: ATTRIBUTION } },
      layers: [{ id: 'mapbox', type: 'raster', source: 'mapbox' }],
    },
  };
}

/** Returns the body of GET /map/config. Phones load `mapboxStyleUrl`; browsers load the raster `style`. */
export function createMapboxConfig(accessToken) {
  if (!accessToken) return { enabled: false };
  return {
    enabled: true,
    accessToken,
    defaultCamera: WORLD_CAMERA,
    light: createThemeConfig('streets-v12', accessToken),
    dark: createThemeConfig('dark-v11', accessToken),
  };
}
