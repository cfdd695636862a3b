import { coordinatesSchema } from '@bunkside/rules/coordinates.js';
import { geocodeQuerySchema } from '@bunkside/rules/geocoding.js';
import { queryRow } from '../database/queries.js';
import { HttpError } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { createRateLimit } from '../http/rateLimit.js';
import { allowAccess } from '../sessions/accessRules.js';

function createUnavailableError() {
  return new HttpError(503, 'geocoder_unavailable', 'Address search isn’t available');
}

export function registerGeocodingRoutes(server, context) {
  const { pool, geocoder } = context;
  const lookupLimit = createRateLimit(context, {
    name: 'geocode',
    points: 120,
    durationSeconds: 60,
    message: 'Too many searches. Try again in a minute.',
  });

  async function runLookup(request, lookup) {
    if (!geocoder) throw createUnavailableError();
    await lookupLimit.consume(request.session.id);
    try {
      return await lookup();
    } catch (error) {
      request.log.warn({ err: error }, 'geocoder request failed');
      throw createUnavailableError();
    }
  }

  server.get('/geocode', allowAccess('staffAccount'), async (request) => {
    const { q: query } = parseInput(geocodeQuerySchema, request.query);
    const bias = await queryRow(pool, 'SELECT lat, lng FROM hostels WHERE id = $1', [
      request.session.hostelId,
    ]);
    return runLookup(request, () => geocoder.findByText(query, bias));
  });

  server.get('/geocode/reverse', allowAccess('staffAccount'), (request) => {
    const coordinates = parseInput(coordinatesSchema, request.query);
    return runLookup(request, () => geocoder.findByCoordinates(coordinates));
  });
}
