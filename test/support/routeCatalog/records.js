import { randomUUID } from 'node:crypto';
import { sendPasswordResetMail } from '../../../server/staff/passwordReset.js';
import {
  createAccount,
  createActivity,
  createGuest,
  createStaff,
  insertMessage,
  insertRow,
} from '../factories.js';
import { uploadTestPhoto } from '../photos.js';

/** Returns functions that each create one record in `hostel`, for a request to refer to. */
export function createRecordFactory(server, hostel) {
  const insertRecord = async (table, columns) =>
    (await insertRow(server, table, { hostel_id: hostel.id, ...columns })).id;
  const createActivityId = async (columns) => (await createActivity(server, hostel, columns)).id;
  const createGuestId = async (columns) => (await createGuest(server, hostel, columns)).id;
  const now = server.clock.now();

  return {
    createActivityId,
    createGuestId,
    createStaffId: async () => (await createStaff(server, hostel)).id,
    createAccountEmail: async () => (await createAccount(server)).row.email,
    createInvite: async () => (await hostel.owner.post('/invites')).body,
    createPhotoUrl: () => uploadTestPhoto(hostel.owner),
    createMessageId: async (authorId) =>
      (
        await insertMessage(server, hostel, hostel.owner, {
          author_id: authorId,
          author_role: 'guest',
          body: 'Hello',
        })
      ).id,
    createPlaceId: () => insertRecord('places', { name: 'Museum', category: 'museum', lat: 0, lng: 0 }),
    createBarId: () => insertRecord('device_restrictions', { device_hash: randomUUID(), barred_at: now }),
    createReportId: async () =>
      insertRecord('reports', {
        guest_id: await createGuestId(),
        guest_device_hash: 'device-hash',
        reason: 'spam',
        created_at: now,
      }),
    createRefundId: async () =>
      insertRecord('refunds', {
        activity_id: await createActivityId(),
        amount: 10,
        reason: 'removed',
        created_at: now,
      }),

    async createSignup(membershipId) {
      const activityId = await createActivityId({ signup_count: 1 });
      const columns = {
        activity_id: activityId,
        membership_id: membershipId,
        name: 'Ana',
        email: 'ana@guest.example',
        source: 'staff',
        created_at: now,
      };
      return { activityId, id: await insertRecord('signups', columns) };
    },

    async createWaitlistEntry() {
      const [activityId, guestId] = [
        await createActivityId({ capacity: 1, signup_count: 1 }),
        await createGuestId(),
      ];
      await insertRecord('waitlist_entries', { activity_id: activityId, membership_id: guestId });
      return { activityId, guestId };
    },

    async createResetToken() {
      let token;
      const mailer = { send: ({ text }) => ([, token] = /#token=(\S+)/.exec(text)) };
      await sendPasswordResetMail(
        { ...server, ...server.context, mailer },
        { userId: (await createAccount(server)).id },
      );
      return token;
    },
  };
}
