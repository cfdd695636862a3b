import { runTransaction } from '../database/queries.js';
import { insertRow } from '../database/rows.js';
import { generateSecretKey, hashPassword } from '../sessions/secrets.js';
import { addStaffMember } from '../staff/accounts.js';
import { convertToColumns } from './columns.js';
import { assertTimezoneSupported, convertConflictError } from './constraints.js';

async function insertHostel(transaction, columns, ownerId) {
  const { id } = await insertRow(transaction, 'hostels', columns);
  await addStaffMember(transaction, {
    userId: ownerId,
    hostelId: id,
    role: 'owner',
    now: columns.created_at,
  });
  return id;
}

/** Creates a hostel that the account of `session` owns, and returns its id. */
export async function createHostel({ pool, clock }, session, { password, ...fields }) {
  await assertTimezoneSupported(pool, fields.timezone);
  const now = clock.now();
  const columns = {
    ...convertToColumns(fields),
    password_hash: await hashPassword(password),
    password_changed_at: now,
    join_key: generateSecretKey(),
    created_at: now,
  };
  try {
    return await runTransaction(pool, (transaction) => insertHostel(transaction, columns, session.id));
  } catch (error) {
    throw convertConflictError(error);
  }
}
