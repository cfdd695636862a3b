// Generates the town's GeoJSON. Shapes are written in grid points, `[column, row]`.
import { COLUMN_STREET_NAMES, FIRST_COLUMN, FIRST_ROW, projectGridPoint, ROW_STREET_NAMES } from './grid.js';

const LAST_COLUMN = FIRST_COLUMN + COLUMN_STREET_NAMES.length - 1;
const LAST_ROW = FIRST_ROW + ROW_STREET_NAMES.length - 1;
const RIVER_COLUMN = 2;
const SHORE_ROW = -3.25;
const OUTER_LIMIT = 24;
const BLOCK_MARGIN = 0.11;
const BUILDING_GAP = 0.02;
const AVENUE_NAMES = ['The Promenade', 'Grand Avenue', 'Station Road', 'Jacaranda Avenue'];
const BRIDGE_STREET_NAMES = ['Harbour Street', 'Convent Street'];
// Bounds are [west, south, east, north].
const OPEN_SPACES = [
  { kind: 'park', name: 'Jacaranda Gardens', bounds: [-4, 3, -1, 5] },
  { kind: 'park', name: 'Castle Hill', bounds: [-1, 6, 2, 8] },
  { kind: 'park', name: 'Cork Park', bounds: [3, -1, 5, 0] },
  { kind: 'park', name: 'Palm Green', bounds: [-2, -1, -1, 0] },
  { kind: 'park', name: 'Olive Grove', bounds: [-7, 0, -5, 2] },
  { kind: 'square', name: 'Clock Square', bounds: [-1, 1, 0, 2] },
];

function createFeature(properties, type, coordinates) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function projectRing(points) {
  return [...points, points[0]].map(projectGridPoint);
}

function createArea(kind, rings) {
  return createFeature(
    { kind },
    'MultiPolygon',
    rings.map((ring) => [projectRing(ring)]),
  );
}

function createLine(properties, points) {
  return createFeature(properties, 'LineString', points.map(projectGridPoint));
}

function createLabel(kind, name, point) {
  return createFeature({ kind, name }, 'Point', projectGridPoint(point));
}

/** Subdivides a straight segment, so that it follows the bend of the grid once projected. */
function traceSegment([startColumn, startRow], [endColumn, endRow]) {
  const stepCount = Math.ceil(Math.hypot(endColumn - startColumn, endRow - startRow));
  return Array.from({ length: stepCount + 1 }, (_, index) => [
    startColumn + ((endColumn - startColumn) * index) / stepCount,
    startRow + ((endRow - startRow) * index) / stepCount,
  ]);
}

function traceRectangle([west, south, east, north]) {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return corners.flatMap((corner, index) => traceSegment(corners.at(index - 1), corner).slice(1));
}

function traceEllipse([column, row], columnRadius, rowRadius) {
  const stepCount = 20;
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / stepCount;
    return [column + columnRadius * Math.cos(angle), row + rowRadius * Math.sin(angle)];
  });
}

function isInOpenSpace([column, row]) {
  return OPEN_SPACES.some(
    ({ bounds: [west, south, east, north] }) => column > west && column < east && row > south && row < north,
  );
}

/** Splits a block into three buildings, at offsets that vary with its position. */
function traceBuildings([column, row]) {
  const [west, east] = [column + BLOCK_MARGIN, column + 1 - BLOCK_MARGIN];
  const [south, north] = [row + BLOCK_MARGIN, row + 1 - BLOCK_MARGIN];
  const splitColumn = column + 0.5 + 0.15 * Math.sin(column * 7 + row * 13);
  const splitRow = row + 0.5 + 0.15 * Math.cos(column * 11 + row * 5);
  const isSplitByColumn = (column + row) % 2 === 0;
  const [westEdge, eastEdge] = [splitColumn - BUILDING_GAP, splitColumn + BUILDING_GAP];
  const [southEdge, northEdge] = [splitRow - BUILDING_GAP, splitRow + BUILDING_GAP];
  return [
    isSplitByColumn ? [west, south, westEdge, north] : [west, south, east, southEdge],
    isSplitByColumn ? [eastEdge, south, east, southEdge] : [west, northEdge, westEdge, north],
    [eastEdge, northEdge, east, north],
  ].map(traceRectangle);
}

function createBuildings() {
  const blocks = traceSegment([FIRST_COLUMN, FIRST_ROW], [LAST_COLUMN - 1, FIRST_ROW])
    .flatMap(([column]) => traceSegment([column, FIRST_ROW], [column, LAST_ROW - 1]))
    .filter(([column, row]) => column !== RIVER_COLUMN && !isInOpenSpace([column + 0.5, row + 0.5]));
  return createArea('building', blocks.flatMap(traceBuildings));
}

function createStreet(name, start, end) {
  const kind = AVENUE_NAMES.includes(name) ? 'avenue' : 'street';
  return createLine({ kind, name }, traceSegment(start, end));
}

function createRowStreets(name, index) {
  const row = FIRST_ROW + index;
  if (AVENUE_NAMES.includes(name)) return [createStreet(name, [-OUTER_LIMIT, row], [OUTER_LIMIT, row])];
  if (BRIDGE_STREET_NAMES.includes(name))
    return [createStreet(name, [FIRST_COLUMN, row], [LAST_COLUMN, row])];
  return [
    createStreet(name, [FIRST_COLUMN, row], [RIVER_COLUMN, row]),
    createStreet(name, [RIVER_COLUMN + 1, row], [LAST_COLUMN, row]),
  ];
}

function createColumnStreet(name, index) {
  const column = FIRST_COLUMN + index;
  return createStreet(
    name,
    [column, FIRST_ROW],
    [column, AVENUE_NAMES.includes(name) ? OUTER_LIMIT : LAST_ROW],
  );
}

function createOpenSpace({ kind, name, bounds: [west, south, east, north] }) {
  const centre = [(west + east) / 2, (south + north) / 2];
  const margin = 0.08;
  return [
    createArea(kind, [traceRectangle([west + margin, south + margin, east - margin, north - margin])]),
    createLine({ kind: 'path' }, traceEllipse(centre, (east - west) * 0.36, (north - south) * 0.33)),
    createLabel('parkLabel', name, centre),
  ];
}

function createWaterfront() {
  const piers = [-1.3, -0.5, 0.3, 1.1, 4.2, 5].map((column, index) =>
    traceRectangle([column, SHORE_ROW - 0.6 - 0.3 * (index % 2), column + 0.12, SHORE_ROW + 0.05]),
  );
  return [
    createArea('water', [traceRectangle([-OUTER_LIMIT, -OUTER_LIMIT, OUTER_LIMIT, SHORE_ROW])]),
    createArea('water', [traceRectangle([RIVER_COLUMN + 0.18, -4, RIVER_COLUMN + 0.82, OUTER_LIMIT])]),
    createArea('pond', [traceEllipse([-3.05, 4.2], 0.32, 0.2)]),
    createArea('beach', [
      traceEllipse([-4.8, SHORE_ROW - 0.12], 2.3, 0.34),
      traceEllipse([-2.6, -5.4], 0.8, 0.42),
    ]),
    createArea('park', [traceEllipse([-2.65, -5.38], 0.6, 0.28)]),
    createArea('pier', piers),
    createLine({ kind: 'ferry' }, traceSegment([1.16, -4.2], [9, -12])),
    createLabel('waterLabel', 'Sardine Bay', [0.3, -5.25]),
  ];
}

export function createTownFeatures() {
  const townBounds = [FIRST_COLUMN - 0.3, SHORE_ROW - 0.1, LAST_COLUMN + 0.3, LAST_ROW + 0.3];
  return {
    type: 'FeatureCollection',
    features: [
      createArea('town', [traceRectangle(townBounds)]),
      ...createWaterfront(),
      createBuildings(),
      ...ROW_STREET_NAMES.flatMap(createRowStreets),
      ...COLUMN_STREET_NAMES.map(createColumnStreet),
      ...OPEN_SPACES.flatMap(createOpenSpace),
    ],
  };
}
