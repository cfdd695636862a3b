import { randomUUID } from 'node:crypto';
import { STAFF_PASSWORD } from './factories.js';
import { createHttpClient } from './httpClient.js';
import { waitUntil } from './waitUntil.js';

/** `fields` override a valid body with a unique email. */
export function signUpStaff(server, fields) {
  const email = `${randomUUID()}@hostel.example`;
  return server.anonymous.post('/staff/signup', { name: 'Sam', email, password: STAFF_PASSWORD, ...fields });
}

export function signInStaff(server, email, password = STAFF_PASSWORD) {
  return server.anonymous.post('/staff/signin', { email, password });
}

/** Returns 200 while the staff `token` is valid, and 401 once its session has ended. */
export async function getSessionStatus(server, token) {
  const response = await createHttpClient(server.url, token).post('/session/refresh');
  return response.status;
}

export function extractResetLink(message) {
  const [url, token] = /http\S+#token=(\S+)/.exec(message.text);
  return { url, token };
}

/** Requests a password reset for `email`, and returns the `{ url, token }` of the mail that it causes. */
export async function requestResetLink(server, email) {
  const previousCount = server.mailbox.findMessages(email).length;
  await server.anonymous.post('/staff/forgot-password', { email });
  return extractResetLink(await waitUntil(() => server.mailbox.findMessages(email)[previousCount]));
}
