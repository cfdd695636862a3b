import { newPlaceSchema, placeSchema } from '@bunkside/rules/places.js';
import { parseChanges, parseInput } from '../http/input.js';
import { allowAccess } from '../sessions/accessRules.js';
import { createPlace, deletePlace, listPlaces, updatePlace } from './placeQueries.js';

export function registerPlaceRoutes(server, { pool, mapConfig, geocoder }) {
  // An account with no hostel needs the map to position its new hostel.
  server.get('/map/config', allowAccess('openSession'), async () => ({
    ...mapConfig,
    hasGeocoder: Boolean(geocoder),
  }));

  server.get('/places', allowAccess('member'), ({ session }) => listPlaces(pool, session));

  server.post('/places', allowAccess('staff'), async ({ session, body }, reply) => {
    const place = await createPlace(pool, session, parseInput(newPlaceSchema, body));
    return reply.status(201).send(place);
  });

  server.put('/places/:id', allowAccess('staff'), ({ session, params, body }) =>
    updatePlace(pool, session, { placeId: params.id, changes: parseChanges(placeSchema, body) }),
  );

  server.delete('/places/:id', allowAccess('staff'), async ({ session, params }, reply) => {
    await deletePlace(pool, session, params.id);
    return reply.status(204).send();
  });
}
