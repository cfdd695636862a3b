import { allowAccess } from '../sessions/accessRules.js';

export function registerHealthRoute(server, { pool }) {
  server.get('/health', allowAccess('public'), async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
}
