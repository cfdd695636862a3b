import { convertPhotonFeature } from './photonFeature.js';

const DEFAULT_TIMEOUT_MS = 4000;
const MAX_RESULT_COUNT = 5;

/** OpenStreetMap splits a street into several ways, and Photon returns each of them. */
function removeDuplicates(results) {
  return results.filter(
    (result, index) =>
      index === results.findIndex(({ label, area }) => label === result.label && area === result.area),
  );
}

/**
 * Implements the geocoder interface on the Photon server at `baseUrl`. Both methods resolve with a list of
 * `{ label, area, name, address, city, category, lat, lng }`, and reject when the server fails or times out.
 */
export function createPhotonGeocoder(baseUrl, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  async function fetchResults(path, parameters) {
    const url = `${baseUrl.replace(/\/$/, '')}/${path}?${new URLSearchParams(parameters)}`;
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`Photon answered /${path} with status ${response.status}`);
    }
    const { features } = await response.json();
    return removeDuplicates(features.map(convertPhotonFeature).filter(Boolean));
  }

  return {
    /** Results close to the optional `bias` point rank higher. */
    findByText: (query, bias) =>
      fetchResults('api', {
        q: query,
        limit: MAX_RESULT_COUNT,
        ...(bias && { lat: bias.lat, lon: bias.lng }),
      }),
    findByCoordinates: ({ lat, lng }) => fetchResults('reverse', { lat, lon: lng }),
  };
}
