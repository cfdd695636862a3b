import { randomUUID } from 'node:crypto';
import { GUEST_PASSWORD } from './factories.js';
import { createHttpClient } from './httpClient.js';

/** Sends POST /guest/join from a new device, with the correct password. `fields` override the body. */
export function postJoin(server, hostel, fields) {
  return server.anonymous.post('/guest/join', {
    hostelId: hostel.id,
    password: GUEST_PASSWORD,
    displayName: 'Ana',
    deviceUserId: randomUUID(),
    ...fields,
  });
}

/** Joins through the API. Returns a person with `membership`, and `joinAgain(fields)` for the same device. */
export async function joinAsGuest(server, hostel, fields) {
  const deviceUserId = randomUUID();
  const joinAgain = (newFields) => postJoin(server, hostel, { deviceUserId, ...newFields });
  const { token, membership } = (await joinAgain(fields)).body;
  return { id: membership.id, token, membership, joinAgain, ...createHttpClient(server.url, token) };
}
