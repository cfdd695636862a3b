// Staff actions on one guest. Each takes `(transaction, { session, membershipId, now })`.
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { incrementInsight } from '../insights/counters.js';
import { findRestrictableDevice } from '../safety/restrictableDevice.js';
import { lockOpenStay, saveDeparture } from './departure.js';
import { barDevice, clearDeviceApproval, lockDevice, requireDeviceApproval } from './deviceRestrictions.js';
import { endStay } from './endStay.js';

export async function approveGuest(transaction, { session: { hostelId, timezone }, membershipId, now }) {
  const stay = await lockOpenStay(transaction, { membershipId, hostelId });
  if (stay.status === 'active') return;
  await transaction.query(`UPDATE memberships SET status = 'active' WHERE id = $1`, [membershipId]);
  await clearDeviceApproval(transaction, { hostelId, deviceHash: stay.device_hash });
  await incrementInsight(transaction, { hostelId, timezone, now, metric: 'guestsJoined' });
}

/** Also declines a waiting guest. Either way, the device needs approval to return. */
export async function checkOutGuest(transaction, { session: { hostelId }, membershipId, now }) {
  const stay = await lockOpenStay(transaction, { membershipId, hostelId });
  await requireDeviceApproval(transaction, { hostelId, deviceHash: stay.device_hash });
  await endStay(transaction, {
    membershipId,
    reason: stay.status === 'waiting' ? 'declined' : 'checked_out',
    now,
  });
}

/** Accepts an ended or deleted stay, so that a reported guest cannot avoid the bar by joining again. */
export async function removeGuest(transaction, { session: { hostelId }, membershipId, now }) {
  const device = await findRestrictableDevice(transaction, { hostelId, guestId: membershipId });
  const openStay = await lockDevice(transaction, device);
  await barDevice(transaction, device, now);
  if (openStay) await endStay(transaction, { membershipId: openStay.id, reason: 'removed', now });
}

/** Accepts any date. An undefined `departureDate` keeps the stored one. */
export async function setGuestDeparture(transaction, { session, membershipId, now }, changes) {
  const { hostelId, timezone } = session;
  const stay = await lockOpenStay(transaction, { membershipId, hostelId });
  const { departureDate = stay.departure_date } = changes;
  const accessEndsAt = await saveDeparture(transaction, stay, { departureDate, timezone, now });
  return { id: membershipId, departureDate, accessEndsAt: formatTimestamp(accessEndsAt, timezone) };
}
