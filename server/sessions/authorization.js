import { isUuid } from '@bunkside/rules/fields.js';
import DataLoader from 'dataloader';
import { endExpiredStays } from '../access/endStay.js';
import { createNotFoundError, HttpError } from '../http/errors.js';
import { SESSION_KINDS_BY_RULE } from './accessRules.js';
import { loadSessions } from './loadSessions.js';

/** Throws 401 or 403 unless the kind of `session` is in `allowedKinds`. */
export function assertSessionKind(session, allowedKinds) {
  if (!session) throw new HttpError(401, 'session_ended', 'Please sign in again.');
  if (allowedKinds.includes(session.kind)) return;
  if (session.kind === 'endedGuest') throw new HttpError(401, 'stay_ended', 'Your stay has ended');
  if (session.kind === 'waitingGuest') {
    throw new HttpError(403, 'approval_pending', 'Reception has not let you in yet.');
  }
  throw new HttpError(403, 'forbidden', 'You don’t have permission to do that.');
}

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

  async function authorizeRequest(request, allowedKinds) {
    const claims = context.tokens.verify(request.headers.authorization?.replace(/^Bearer /i, ''));
    const session = claims && (await sessionLoader.load(claims));
    assertSessionKind(session, allowedKinds);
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
    const allowedKinds = SESSION_KINDS_BY_RULE[accessRule];
    if (allowedKinds) route.onRequest = (request) => authorizeRequest(request, allowedKinds);
  });
}
