import { isUuid } from '@bunkside/rules/fields.js';
import DataLoader from 'dataloader';
import { endExpiredStays } from '../access/endStay.js';
import { createNotFoundError } from '../http/errors.js';
import { assertAccess, SESSION_KINDS_BY_RULE } from './accessRules.js';
import { loadSessions } from './loadSessions.js';

/** Every path parameter is a UUID, and `:hostelId` is the session's own hostel. Anything else is 404. */
function assertPathParameters({ params, session }) {
  const isOtherHostel = 'hostelId' in params && params.hostelId !== session.hostelId;
  if (isOtherHostel || !Object.values(params).every(isUuid)) throw createNotFoundError();
}

/** Requires an access rule on every route, enforces it, and sets `request.session`. */
export function registerAuthorization(server, context) {
  // Requests that arrive in one event loop iteration share a query. Results are never cached.
  const sessionLoader = new DataLoader((claimsList) => loadSessions(context, claimsList), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  async function authorizeRequest(request, accessRule) {
    const claims = context.tokens.verify(request.headers.authorization?.replace(/^Bearer /i, ''));
    const session = claims && (await sessionLoader.load(claims));
    assertAccess(session, accessRule);
    request.session = session;
    assertPathParameters(request);
    // Handlers can then rely on memberships.status and on seat counts, whether or not a job has run.
    if (session.hasExpiredStays) await endExpiredStays(context, session.hostelId);
  }

  server.decorateRequest('session', null);
  server.decorate('registeredRoutes', []);
  server.addHook('onRoute', (route) => {
    const accessRule = route.config?.accessRule;
    if (!(accessRule in SESSION_KINDS_BY_RULE)) {
      throw new Error(`${route.method} ${route.url} has an unknown accessRule: ${accessRule}`);
    }
    server.registeredRoutes.push({ method: route.method, url: route.url, accessRule });
    if (accessRule !== 'public') route.onRequest = (request) => authorizeRequest(request, accessRule);
  });
}
