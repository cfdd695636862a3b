import { measureDistance } from '@bunkside/rules/distance.js';
import { matchesSearch } from '@bunkside/rules/text.js';
import { locateHouse, ROW_STREET_NAMES, TOWN_NAME } from './grid.js';
import { TOWN_PLACES } from './places.js';

const AREA = `${TOWN_NAME}, Portugal`;
const MAX_RESULT_COUNT = 5;
const MAX_REVERSE_METRES = 150;
// Number 12 is first because the hostel has it. Number 15 would stand in the river.
const HOUSE_NUMBERS = [12, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 13, 14, 16, 17, 18, 19, 20, 21, 22, 23];

// Found by search but absent from the seed, so that there is something to add.
const UNSEEDED_PLACES = [
  { name: 'City Museum', category: 'museum', ...locateHouse(13, 'Grand Avenue') },
  { name: 'Pizzeria Vesúvio', category: 'restaurant', ...locateHouse(8, 'Ropewalk') },
  { name: 'The Blue Door', category: 'bar', ...locateHouse(18, 'Harbour Street') },
  { name: 'Old Windmill', category: 'sight', ...locateHouse(6, 'Windmill Way') },
];

function createResult({ name = null, category = null, address, lat, lng }) {
  const label = name ? `${name}, ${address}` : address;
  return { label, area: AREA, name, address, city: TOWN_NAME, category, lat, lng };
}

/** Implements the geocoder interface with the fixed addresses of the invented town. */
export function createTownGeocoder() {
  const houses = ROW_STREET_NAMES.flatMap((streetName) =>
    HOUSE_NUMBERS.map((houseNumber) => locateHouse(houseNumber, streetName)),
  );
  const results = [...houses, ...UNSEEDED_PLACES, ...TOWN_PLACES].map(createResult);
  return {
    async findByText(query) {
      const words = query.replaceAll(',', ' ');
      return results.filter(({ label }) => matchesSearch(words, [label, AREA])).slice(0, MAX_RESULT_COUNT);
    },
    async findByCoordinates(point) {
      return results
        .filter((result) => measureDistance(point, result) <= MAX_REVERSE_METRES)
        .sort((first, second) => measureDistance(point, first) - measureDistance(point, second))
        .slice(0, 1);
    },
  };
}
