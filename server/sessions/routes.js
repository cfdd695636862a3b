import { allowAccess } from './accessRules.js';

export function registerSessionRoutes(server, { tokens }) {
  server.post('/session/refresh', allowAccess('staffAccount'), async ({ session }) => ({
    token: tokens.sign(session),
  }));
}
