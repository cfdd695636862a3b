const HOSTEL_POINT = { lat: 38.71, lng: -9.14 };
const CATEGORIES = ['restaurant', 'restaurant', 'bar', 'restaurant', 'sight', 'museum', 'other'];
const NAMES = ['Café Ökö', 'Ravintola Sävel & Ääni', 'Pub', 'The Museum of Shipbuilding and Coastal Life'];
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export const CITY_MUSEUM = { name: 'City Museum', category: 'museum', lat: 38.7125, lng: -9.141 };

/** Returns bodies for POST /places within 850 m of the hostel, from 2 m apart at the centre to sparse at the edge. */
export function generateCrowdedPlaces(placeCount) {
  return Array.from({ length: placeCount }, (_, index) => ({
    name: `${NAMES[index % NAMES.length]} ${index}`,
    category: CATEGORIES[index % CATEGORIES.length],
    lat: HOSTEL_POINT.lat + 0.0075 * (index / placeCount) * Math.sin(index * GOLDEN_ANGLE),
    lng: HOSTEL_POINT.lng + 0.0095 * (index / placeCount) * Math.cos(index * GOLDEN_ANGLE),
  }));
}

/** Posts each body as the owner of `hostel`, and returns the saved places. */
export async function addPlaces(hostel, bodies) {
  const places = [];
  for (const body of bodies) places.push((await hostel.owner.post('/places', body)).body);
  return places;
}
