// The invented town is laid out on a grid of blocks: columns run west to east and rows south to north.
// projectGridPoint rotates and bends the grid, so that its streets are not straight.

export const TOWN_NAME = 'Porto Sereno';
export const TOWN_CENTRE = { lat: 38.71, lng: -9.14 };
export const FIRST_COLUMN = -7;
export const FIRST_ROW = -3;

/** One east-west street per row, from FIRST_ROW. */
export const ROW_STREET_NAMES = [
  'The Promenade',
  'Fishmarket Lane',
  'Ropewalk',
  'Harbour Street',
  'Tilemakers Row',
  'Market Street',
  'Grand Avenue',
  'Lemon Tree Lane',
  'Convent Street',
  'Castle Road',
  'Windmill Way',
  'Station Road',
];
/** One north-south street per column, from FIRST_COLUMN. */
export const COLUMN_STREET_NAMES = [
  'West Gate',
  'Dune Road',
  'Olive Street',
  'Fig Alley',
  'Lantern Street',
  'Bakers Hill',
  'Jacaranda Avenue',
  'Compass Street',
  'Sailmakers Lane',
  'West Quay',
  'East Quay',
  'Cork Street',
  'Printers Lane',
  'Salt Street',
  'Swallow Street',
  'East Gate',
];

const BLOCK_METRES = 100;
const METRES_PER_LATITUDE_DEGREE = 111_200;
const METRES_PER_LONGITUDE_DEGREE = 86_770;
const ROTATION_RADIANS = 0.2;
const CENTRE_ADDRESS = { houseNumber: 12, column: 0.5 };
const HOUSES_PER_BLOCK = 1.5;
// Houses stand this fraction of a block north of their street.
const HOUSE_SETBACK = 0.2;

function warpGridPoint(column, row) {
  const x = column + 0.38 * Math.sin(row / 2.1 + 0.6) + 0.16 * Math.sin(column * 1.3);
  const y = row + 0.42 * Math.cos(column / 2.6) + 0.14 * Math.sin(row * 1.7);
  return {
    eastMetres: BLOCK_METRES * (x * Math.cos(ROTATION_RADIANS) - y * Math.sin(ROTATION_RADIANS)),
    northMetres: BLOCK_METRES * (x * Math.sin(ROTATION_RADIANS) + y * Math.cos(ROTATION_RADIANS)),
  };
}

/** Returns the GeoJSON position, `[lng, lat]`, of a `[column, row]` point. */
export function projectGridPoint([column, row]) {
  const origin = warpGridPoint(CENTRE_ADDRESS.column, HOUSE_SETBACK);
  const point = warpGridPoint(column, row);
  return [
    TOWN_CENTRE.lng + (point.eastMetres - origin.eastMetres) / METRES_PER_LONGITUDE_DEGREE,
    TOWN_CENTRE.lat + (point.northMetres - origin.northMetres) / METRES_PER_LATITUDE_DEGREE,
  ].map((degrees) => Number(degrees.toFixed(5)));
}

/** Returns `{ address, lat, lng }` for a house on one of ROW_STREET_NAMES. */
export function locateHouse(houseNumber, streetName) {
  const column = CENTRE_ADDRESS.column + (houseNumber - CENTRE_ADDRESS.houseNumber) / HOUSES_PER_BLOCK;
  const row = FIRST_ROW + ROW_STREET_NAMES.indexOf(streetName) + HOUSE_SETBACK;
  const [lng, lat] = projectGridPoint([column, row]);
  return { address: `${houseNumber} ${streetName}`, lat, lng };
}
