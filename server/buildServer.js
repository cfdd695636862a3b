import { maxHeaderSize } from 'node:http';
import { MAX_JSON_BODY_BYTES } from '@bunkside/rules/limits.js';
import Fastify from 'fastify';
import { registerAccessRoutes } from './access/routes.js';
import { registerActivityRoutes } from './activities/routes.js';
import { registerChatRoutes } from './chat/routes.js';
import { registerGeocodingRoutes } from './geocoding/routes.js';
import { registerHostelRoutes } from './hostels/routes.js';
import { registerBrowserApp } from './http/browserApp.js';
import { registerErrorHandler } from './http/errorHandler.js';
import { registerHealthRoute } from './http/healthRoute.js';
import { acceptEmptyBodies, escapeMalformedUrl } from './http/input.js';
import { createLoggingOptions, registerRequestLog } from './http/logging.js';
import { registerSecurityHeaders } from './http/securityHeaders.js';
import { registerInsightRoutes } from './insights/routes.js';
import { registerPageRoutes } from './pages/routes.js';
import { registerPhotoRoutes } from './photos/routes.js';
import { registerPlaceRoutes } from './places/routes.js';
import { registerProfileRoutes } from './profiles/routes.js';
import { registerGateway } from './realtime/gateway.js';
import { registerSafetyRoutes } from './safety/routes.js';
import { registerAuthorization } from './sessions/authorization.js';
import { registerSessionRoutes } from './sessions/routes.js';
import { createTokenService } from './sessions/tokens.js';
import { registerSignupRoutes } from './signups/routes.js';
import { registerStaffRoutes } from './staff/routes.js';

const ROUTE_REGISTRATIONS = [
  registerAccessRoutes,
  registerActivityRoutes,
  registerBrowserApp,
  registerChatRoutes,
  registerGateway,
  registerGeocodingRoutes,
  registerHealthRoute,
  registerHostelRoutes,
  registerInsightRoutes,
  registerPageRoutes,
  registerPhotoRoutes,
  registerPlaceRoutes,
  registerProfileRoutes,
  registerSafetyRoutes,
  registerSessionRoutes,
  registerSignupRoutes,
  registerStaffRoutes,
];

/**
 * Builds the Fastify instance without listening. `dependencies` holds `settings` and the adapters of
 * adapters.js. The returned `context` adds `tokens` and `log`, and is what routes and jobs receive.
 */
export async function buildServer({ logOptions, ...dependencies }) {
  const { settings } = dependencies;
  const server = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: settings.trustProxy,
    // A proxy can send one more request on an open connection during shutdown. It is served, not refused.
    return503OnClosing: false,
    // The router would refuse a malformed or long path itself, without our headers and error format.
    rewriteUrl: escapeMalformedUrl,
    routerOptions: { maxParamLength: maxHeaderSize },
    ...createLoggingOptions(logOptions),
  });
  const context = { ...dependencies, tokens: createTokenService(dependencies), log: server.log };

  registerErrorHandler(server);
  registerRequestLog(server);
  acceptEmptyBodies(server);
  await registerSecurityHeaders(server, context);
  registerAuthorization(server, context);
  for (const registerRoutes of ROUTE_REGISTRATIONS) {
    await server.register(async (scope) => registerRoutes(scope, context));
  }
  return { server, context };
}
