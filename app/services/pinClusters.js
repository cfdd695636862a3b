import Supercluster from 'supercluster';
import { ZOOM } from '../constants/map';

// Mapbox recommends at most 100 marker views. Up to that count, clusters only keep touch targets apart.
const MAX_SPARSE_PIN_COUNT = 100;
const CLUSTER_RADIUS_PIXELS = { sparse: 48, dense: 68 };
// Markers are also created this fraction beyond each edge, so that a short pan reveals them.
const VIEWPORT_MARGIN = 0.15;

function expandBounds([west, south, east, north]) {
  const lngMargin = Math.abs(east - west) * VIEWPORT_MARGIN;
  const latMargin = (north - south) * VIEWPORT_MARGIN;
  return [west - lngMargin, south - latMargin, east + lngMargin, north + latMargin];
}

/**
 * Indexes `pins` and returns a function from a `{ bounds, zoom }` viewport to its clusters, each
 * `{ id, lat, lng, pins, expansionZoom }`. A lone pin is a cluster of one. `expansionZoom` is the zoom at
 * which the cluster splits, or null when it never does.
 */
export function createClusterFinder(pins) {
  const radius = CLUSTER_RADIUS_PIXELS[pins.length > MAX_SPARSE_PIN_COUNT ? 'dense' : 'sparse'];
  const index = new Supercluster({ radius, maxZoom: ZOOM.max }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  function convertToCluster({ geometry, properties: { pin, cluster_id: clusterId } }) {
    const [lng, lat] = geometry.coordinates;
    if (pin) return { id: pin.id, lat, lng, pins: [pin], expansionZoom: null };
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    return {
      id: `cluster-${clusterId}`,
      lat,
      lng,
      pins: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin),
      expansionZoom: expansionZoom <= ZOOM.max ? expansionZoom : null,
    };
  }

  return ({ bounds, zoom }) => {
    // An animation to zoom 17 can settle on 16.9999, which Supercluster would round down.
    const roundedZoom = Number(zoom.toFixed(2));
    return index.getClusters(expandBounds(bounds), roundedZoom).map(convertToCluster);
  };
}
