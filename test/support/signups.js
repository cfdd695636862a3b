import { randomUUID } from 'node:crypto';
import { createActivity, createGuest, createHostel } from './factories.js';

/** Returns an address that no other test uses, since the tests of a file share one mailbox. */
export function createUniqueEmail() {
  return `guest-${randomUUID().slice(0, 8)}@mail.example`;
}

/** Creates a hostel with one activity, and returns them with shortcuts for the activity's sign-up routes. */
export async function createSignupFixture(server, activityColumns) {
  const hostel = await createHostel(server);
  const activity = await createActivity(server, hostel, activityColumns);
  const { owner } = hostel;
  const path = `/activities/${activity.id}`;

  return {
    hostel,
    activity,
    owner,
    path,
    getList: async () => (await owner.get(`/signups?activityId=${activity.id}`)).body,
    postEntry: (fields) => owner.post('/signups', { activityId: activity.id, name: 'Ben', ...fields }),
    postConfirmations: (body) => owner.post(`${path}/confirmations`, body),

    /** Returns a new guest with the `signupId` of their seat. */
    async addSignedUpGuest({ paid = false, ...columns } = {}) {
      const guest = await createGuest(server, hostel, columns);
      const { body: signup } = await guest.post(`${path}/signup`);
      if (paid) await owner.put(`/signups/${signup.id}`, { paid });
      return { ...guest, signupId: signup.id };
    },

    async addWaitingGuest(columns) {
      const guest = await createGuest(server, hostel, columns);
      await guest.post(`${path}/waitlist`);
      return guest;
    },
  };
}
