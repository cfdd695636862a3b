import { areCoordinatesValid } from '@bunkside/rules/coordinates.js';

const NUMBER_FIRST_COUNTRY_CODES = 'AU CA FR GB IE IN LK MY NZ PH SG TH US VN ZA'.split(' ');
const OSM_VALUES_BY_CATEGORY = {
  museum: ['museum', 'gallery', 'arts_centre'],
  restaurant: ['restaurant', 'cafe', 'fast_food', 'food_court', 'ice_cream', 'bakery'],
  bar: ['bar', 'pub', 'biergarten', 'nightclub'],
  sight: ['attraction', 'viewpoint', 'artwork', 'monument', 'castle', 'place_of_worship', 'park', 'beach'],
};

function joinParts(parts, separator) {
  return [...new Set(parts.filter(Boolean))].join(separator) || null;
}

function formatStreetAddress({ street, housenumber, countrycode }) {
  if (!street) return null;
  const isNumberFirst = NUMBER_FIRST_COUNTRY_CODES.includes(countrycode);
  return joinParts(isNumberFirst ? [housenumber, street] : [street, housenumber], ' ');
}

function findCategory(osmValue) {
  const categories = Object.keys(OSM_VALUES_BY_CATEGORY);
  return categories.find((category) => OSM_VALUES_BY_CATEGORY[category].includes(osmValue)) ?? null;
}

/** Returns a geocoder result, or null for a feature with no position or no text. Any property may be missing. */
export function convertPhotonFeature(feature) {
  const [lng, lat] = feature.geometry?.coordinates ?? [];
  const properties = feature.properties ?? {};
  const { name = null, city = null, country } = properties;
  const address = formatStreetAddress(properties);
  const area = joinParts([city, country], ', ');
  const label = joinParts([name, address], ', ') ?? area;
  if (!label || !areCoordinatesValid({ lat, lng })) return null;
  return { label, area, name, address, city, category: findCategory(properties.osm_value), lat, lng };
}
