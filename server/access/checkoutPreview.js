import { queryRow } from '../database/queries.js';
import { findRestrictableDevice } from '../safety/restrictableDevice.js';
import { listGuestRefundTotals } from '../signups/guestRefundTotals.js';

const SELECT_OPEN_STAY = `SELECT id FROM memberships WHERE hostel_id = $1 AND device_hash = $2 AND status <> 'ended'`;

/** Resolves with what staff confirm before a check-out or removal. Like removeGuest, it follows the device's open stay. */
export async function loadCheckoutPreview(database, { session: { hostelId }, membershipId, now }) {
  const { deviceHash } = await findRestrictableDevice(database, { hostelId, guestId: membershipId });
  const openStay = await queryRow(database, SELECT_OPEN_STAY, [hostelId, deviceHash]);
  const hostel = await queryRow(database, 'SELECT approval_required FROM hostels WHERE id = $1', [hostelId]);
  return {
    refundTotals: await listGuestRefundTotals(database, { membershipId: openStay?.id ?? membershipId, now }),
    approvalRequired: hostel.approval_required,
  };
}
