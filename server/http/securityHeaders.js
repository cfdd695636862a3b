import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

export async function registerSecurityHeaders(server, { settings }) {
  const socketOrigin = settings.publicUrl.replace(/^http/, 'ws');
  await server.register(helmet, {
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
  // Lets the app tell our answers from those of a Wi-Fi login page or a failing proxy.
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('X-Bunkside', '1');
    done();
  });
}
