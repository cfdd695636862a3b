import cors from '@fastify/cors';
import helmet from 'helmet';

export async function registerSecurityHeaders(server, { settings }) {
  const socketOrigin = settings.publicUrl.replace(/^http/, 'ws');
  // Built once: @fastify/helmet would parse these options again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // react-native-web injects its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', 'https://api.mapbox.com'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: [
          "'self'",
          'blob:',
          'data:',
          socketOrigin,
          'https://api.mapbox.com',
          'https://*.sentry.io',
        ],
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
    // A Mapbox token with URL restrictions is checked against the Referer header.
    referrerPolicy: { policy: 'strict-origin' },
  });
  await server.register(cors, {
    origin: settings.publicUrl,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['X-Bunkside'],
    maxAge: 3600,
  });
  server.addHook('onRequest', (request, reply, done) => {
    // Lets the app tell our answers from those of a Wi-Fi login page or a failing proxy.
    reply.header('X-Bunkside', '1');
    // A device's HTTP cache would keep personal data after sign-out. Static files and photos override this.
    reply.header('Cache-Control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, done);
  });
}
