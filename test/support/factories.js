// Factories insert rows directly, which skips password hashing and rate limits.
// `columns` overrides column values. A person has `id`, `token`, `row` and the HTTP methods.
import { randomUUID } from 'node:crypto';
import { foldText } from '@bunkside/rules/text.js';
import { DAY_MS, HOUR_MS } from '@bunkside/rules/time.js';
import { queryRow, runTransaction } from '../../server/database/queries.js';
import { insertRow as insertDatabaseRow } from '../../server/database/rows.js';
import { generateSecretKey, hashPassword } from '../../server/sessions/secrets.js';
import { createHttpClient } from './httpClient.js';

export const GUEST_PASSWORD = 'river42';
export const STAFF_PASSWORD = 'test-staff-password';

const [guestPasswordHash, staffPasswordHash] = await Promise.all(
  [GUEST_PASSWORD, STAFF_PASSWORD].map(hashPassword),
);
let hostelCount = 0;

export function insertRow(server, table, columns) {
  return insertDatabaseRow(server.pool, table, columns);
}

function createPerson(server, row, { role, hostelId }) {
  const token = server.context.tokens.sign({
    id: row.id,
    role,
    hostelId,
    sessionVersion: row.session_version,
  });
  return { id: row.id, row, token, ...createHttpClient(server.url, token) };
}

function insertUser(server, columns) {
  return insertRow(server, 'users', {
    name: 'Sam',
    email: `staff-${randomUUID().slice(0, 8)}@hostel.example`,
    password_hash: staffPasswordHash,
    created_at: server.clock.now(),
    ...columns,
  });
}

/** Creates a staff account that belongs to no hostel. */
export async function createAccount(server, columns) {
  return createPerson(server, await insertUser(server, columns), { role: 'staff', hostelId: null });
}

export async function createStaff(server, hostel, { role = 'staff', ...columns } = {}) {
  const user = await insertUser(server, columns);
  await insertRow(server, 'staff_members', {
    user_id: user.id,
    hostel_id: hostel.id,
    role,
    added_at: server.clock.now(),
  });
  return createPerson(server, user, { role, hostelId: hostel.id });
}

/** Returns the row of a new hostel in Lisbon, with its `owner`. */
export async function createHostel(server, columns = {}) {
  hostelCount += 1;
  const { name = `River House ${hostelCount}`, city = 'Lisbon' } = columns;
  const hostel = await insertRow(server, 'hostels', {
    name,
    city,
    name_key: foldText(name),
    city_key: foldText(city),
    address: '12 Harbour Street',
    lat: 38.71,
    lng: -9.14,
    phones: ['+351 210 000 000'],
    emails: ['hello@riverhouse.example'],
    reservation_url: 'https://book.riverhouse.example/stay',
    timezone: 'Europe/Lisbon',
    currency: 'EUR',
    password_hash: guestPasswordHash,
    password_changed_at: server.clock.now(),
    join_key: generateSecretKey(),
    created_at: server.clock.now(),
    ...columns,
  });
  return { ...hostel, owner: await createStaff(server, hostel, { role: 'owner', name: 'Olivia' }) };
}

export async function createGuest(server, hostel, columns) {
  const now = server.clock.now();
  const membership = await insertRow(server, 'memberships', {
    hostel_id: hostel.id,
    device_hash: generateSecretKey(),
    display_name: 'Ana',
    status: 'active',
    joined_at: now,
    verified_at: now,
    access_ends_at: new Date(now.getTime() + 14 * DAY_MS),
    ...columns,
  });
  return createPerson(server, membership, { role: 'guest', hostelId: hostel.id });
}

/** Returns the row of a published activity that starts in two days and costs 10 EUR. */
export function createActivity(server, hostel, columns = {}) {
  const now = server.clock.now();
  const startAt = new Date(columns.start_at ?? now.getTime() + 2 * DAY_MS);
  return insertRow(server, 'activities', {
    hostel_id: hostel.id,
    title: 'Pub crawl',
    start_at: startAt,
    end_at: new Date(startAt.getTime() + 2 * HOUR_MS),
    meeting_label: 'Reception',
    meeting_lat: hostel.lat,
    meeting_lng: hostel.lng,
    price: '10.00',
    currency: 'EUR',
    status: 'published',
    created_by: hostel.owner.id,
    created_at: now,
    ...columns,
  });
}

/** Inserts a message by `author`, which skips the rate limit. Connected clients receive it. */
export function insertMessage(server, hostel, author, columns) {
  return runTransaction(server.pool, async (transaction) => {
    const { seq } = await queryRow(transaction, 'SELECT take_chat_seq($1, false) AS seq', [hostel.id]);
    return insertRow({ pool: transaction }, 'messages', {
      hostel_id: hostel.id,
      seq,
      author_id: author.id,
      author_role: author.row.display_name ? 'guest' : 'staff',
      sent_at: server.clock.now(),
      ...columns,
    });
  });
}
