import { addDays, getDatePart } from '@bunkside/rules/time.js';
import { createAccount, createGuest, createStaff } from '../factories.js';
import { createHttpClient } from '../httpClient.js';
import { ACCESS_ROUTES } from './accessRoutes.js';
import { ACTIVITY_ROUTES } from './activityRoutes.js';
import { HOSTEL_ROUTES } from './hostelRoutes.js';
import { PEOPLE_ROUTES } from './peopleRoutes.js';
import { createRecordFactory } from './records.js';

/**
 * Every route, with the callers that are `allowed`, those that get 409 (`conflicting`), and a valid request.
 * A request with `params`, or with `namesRecord`, refers to a record of the hostel.
 */
export const ROUTE_CATALOG = { ...ACCESS_ROUTES, ...HOSTEL_ROUTES, ...ACTIVITY_ROUTES, ...PEOPLE_ROUTES };

export const CALLER_FACTORIES = {
  nobody: (server) => createHttpClient(server.url),
  account: (server) => createAccount(server),
  waitingGuest: (server, hostel) => createGuest(server, hostel, { status: 'waiting' }),
  endedGuest: (server, hostel) =>
    createGuest(server, hostel, { status: 'ended', ended_at: server.clock.now(), end_reason: 'left' }),
  guest: (server, hostel) => createGuest(server, hostel),
  staff: (server, hostel) => createStaff(server, hostel),
  async removedStaff(server, hostel) {
    const staff = await createStaff(server, hostel);
    await hostel.owner.delete(`/staff/${staff.id}`);
    return staff;
  },
  owner: (server, hostel) => hostel.owner,
};

/** Creates the records that `route` needs in `hostel`, and returns a valid request for it. */
export async function prepareRequest(server, route, { hostel, caller }) {
  const futureDate = addDays(getDatePart(server.clock.now().toISOString()), 5);
  const records = createRecordFactory(server, hostel);
  const request = await ROUTE_CATALOG[route].buildRequest?.({ hostel, caller, records, futureDate });
  return { route, params: [], namesRecord: Boolean(request?.params), ...request };
}

export function sendPreparedRequest(caller, { route, params, query, body }) {
  const [method, pattern] = route.split(' ');
  const remainingParams = [...params];
  const path = pattern.replace(/:\w+|\*/g, () => remainingParams.shift());
  return caller.sendRequest(method, query ? `${path}?${new URLSearchParams(query)}` : path, body);
}
