import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { allowAccess } from '../sessions/accessRules.js';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));
const BUILD_FILE_PATTERN = /\.(m?js|css|html|json|png|svg|ico|ttf)$/;
const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

/** Serves the output of `npm run build` under /app/. Without a build, these paths answer 404. */
export async function registerBrowserApp(server) {
  await server.register(fastifyStatic, {
    root: BUILD_DIRECTORY,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  server.get('/', allowAccess('public'), (request, reply) => reply.redirect('/app/'));
  server.get('/app', allowAccess('public'), (request, reply) => reply.redirect('/app/'));
  server.get('/app/*', allowAccess('public'), (request, reply) => {
    const path = request.params['*'];
    const isScreenPath = !BUILD_FILE_PATTERN.test(path);
    if (isScreenPath) return reply.sendFile('index.html');
    return reply.sendFile(path, CONTENT_HASH_PATTERN.test(path) ? { maxAge: '1y', immutable: true } : {});
  });
}
