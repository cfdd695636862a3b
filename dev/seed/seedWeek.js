import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { addDays, DAY_MS, HOUR_MS } from '@bunkside/rules/time.js';
import { getLocalDate } from '@bunkside/rules/zonedTime.js';
import sharp from 'sharp';
import { incrementInsight } from '../../server/insights/counters.js';
import { LAST_MINUTE_ACTIVITY, WEEK_ACTIVITIES } from './activities.js';
import { createApiClient } from './apiClient.js';
import { seedConversation } from './conversation.js';
import { GUESTS } from './guests.js';
import { RECEPTIONIST, RIVER_HOUSE } from './hostels.js';

const { timezone, password } = RIVER_HOUSE.details;
const WEEKLY_INSIGHT_COUNTS = {
  guestsJoined: [9, 6, 7, 11, 14, 12, 5],
  reservationOpens: [3, 2, 1, 4, 5, 3, 2],
  extensions: [1, 1, 0, 2, 3, 1, 1],
  extensionNights: [2, 1, 0, 3, 5, 2, 1],
  reviewOpens: [2, 1, 3, 1, 2, 4, 3],
};

async function uploadCover(staff, name) {
  const drawingPath = fileURLToPath(new URL(`../../app/assets/covers/${name}.svg`, import.meta.url));
  const form = new FormData();
  form.append('photo', new Blob([await sharp(drawingPath, { density: 144 }).png().toBuffer()]), 'cover.png');
  const { url } = await staff.post('/photos', form);
  return url;
}

async function joinGuest(api, { hostelId, today }, { nightsLeft, ...profile }) {
  const { displayName } = profile;
  const { token } = await createApiClient(api).post('/guest/join', {
    hostelId,
    password,
    displayName,
    deviceUserId: randomUUID(),
    email: `${displayName.toLowerCase()}@guest.example`,
    departureDate: addDays(today, nightsLeft),
  });
  const guest = createApiClient(api, token);
  await guest.put('/me', profile);
  return { ...guest, displayName, nightsLeft };
}

/** Creates the activity, signs guests up, and marks every second one as paid. */
async function createActivity(staff, guests, { covers, guestCount, ...fields }) {
  const photos = await Promise.all(covers.map((name) => uploadCover(staff, name)));
  const { id } = await staff.post('/activities', { ...fields, photos });
  for (const [index, guest] of guests.slice(0, guestCount).entries()) {
    const signup = await guest.post(`/activities/${id}/signup`);
    if (fields.price && index % 2 === 0) await staff.put(`/signups/${signup.id}`, { paid: true });
  }
}

async function seedInsights(pool, hostelId) {
  for (let daysAgo = 1; daysAgo < 30; daysAgo += 1) {
    const now = new Date(Date.now() - daysAgo * DAY_MS);
    for (const [metric, counts] of Object.entries(WEEKLY_INSIGHT_COUNTS)) {
      await incrementInsight(pool, {
        hostelId,
        timezone,
        now,
        metric,
        amount: counts[daysAgo % counts.length],
      });
    }
  }
}

/** Adds guests, their conversation and a week of activities from today. */
export async function seedWeek(api, { owner, receptionist }) {
  const { pool, clock } = api.context;
  const { hostelId } = owner;
  const today = getLocalDate(new Date(), timezone);
  const guests = await Promise.all(GUESTS.map((guest) => joinGuest(api, { hostelId, today }, guest)));

  await seedInsights(pool, hostelId);
  await seedConversation(pool, hostelId, {
    [RIVER_HOUSE.owner.name]: owner,
    [RECEPTIONIST.name]: receptionist,
    ...Object.fromEntries(guests.map((guest) => [guest.displayName, guest])),
  });
  // The programme was published days ago, so none of it counts as last minute.
  clock.offsetMs = -2 * DAY_MS;
  for (const { dayOffset, time, ...activity } of WEEK_ACTIVITIES) {
    const stayingGuests = guests.filter((guest) => guest.nightsLeft >= dayOffset);
    await createActivity(owner, stayingGuests, {
      ...activity,
      startAt: `${addDays(today, dayOffset)}T${time}`,
    });
  }
  clock.offsetMs = 0;
  const startAt = new Date((Math.ceil(Date.now() / HOUR_MS) + 2) * HOUR_MS).toISOString();
  await createActivity(owner, guests, { ...LAST_MINUTE_ACTIVITY, startAt });
}
