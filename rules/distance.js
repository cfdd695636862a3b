const EARTH_RADIUS_METRES = 6_371_009;
const WALKING_METRES_PER_MINUTE = 80;
// Approximate ratio of a street route to the straight line.
const DETOUR_FACTOR = 1.25;
const MAX_WALKING_MINUTES = 90;
const SAME_BUILDING_METRES = 15;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance in metres between two `{ lat, lng }` points. */
export function measureDistance(origin, destination) {
  const [originLat, destinationLat] = [origin.lat, destination.lat].map(convertToRadians);
  const lngDifference = convertToRadians(destination.lng - origin.lng);
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lngDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function formatDistance(metres) {
  const roundedMetres = Math.round(metres / 10) * 10;
  if (roundedMetres < 1000) return `${roundedMetres} m`;
  return `${(metres / 1000).toFixed(metres < 9950 ? 1 : 0)} km`;
}

/** Returns "350 m · 5 min walk". The walking time is left out beyond MAX_WALKING_MINUTES. */
export function describeDistance(metres) {
  if (metres < SAME_BUILDING_METRES) return 'At the hostel';
  const walkingMinutes = Math.max(1, Math.round((metres * DETOUR_FACTOR) / WALKING_METRES_PER_MINUTE));
  if (walkingMinutes > MAX_WALKING_MINUTES) return formatDistance(metres);
  return `${formatDistance(metres)} · ${walkingMinutes} min walk`;
}

export function describeDistanceFromHostel(metres) {
  const description = describeDistance(metres);
  return metres < SAME_BUILDING_METRES ? description : `${description} from the hostel`;
}
