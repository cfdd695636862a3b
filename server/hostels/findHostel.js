import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRow } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { computeListsVersion } from './listsVersion.js';

// The columns are listed so that the password hash and the QR key cannot reach a response.
const SELECT_HOSTEL = {
  name: 'select_hostel_record',
  text: `
    SELECT id, name, city, address, lat, lng, timezone, currency, phones, emails, website,
           cover_photo_url AS "coverPhotoUrl",
           reservation_url AS "reservationUrl",
           offer_text AS "offerText",
           promo_code AS "promoCode",
           review_url AS "reviewUrl",
           wifi_name AS "wifiName",
           wifi_password AS "wifiPassword",
           checkout_time AS "checkoutTime",
           guide_sections AS "guideSections",
           created_at AS "createdAt",
           (SELECT user_id FROM staff_members WHERE hostel_id = $1 AND role = 'owner') AS "ownerId"
      FROM hostels WHERE id = $1`,
};

/** Returns the API record of the hostel, or throws 404. */
export async function findHostel({ pool, clock }, hostelId) {
  const hostel = requireRecord(await queryRow(pool, SELECT_HOSTEL, [hostelId]));
  return {
    ...hostel,
    listsVersion: computeListsVersion(hostel),
    createdAt: formatTimestamp(hostel.createdAt, hostel.timezone),
    now: formatTimestamp(clock.now(), hostel.timezone),
  };
}

export function findSetupProgress({ pool }, hostelId) {
  return queryRow(
    pool,
    `SELECT EXISTS (SELECT FROM activities WHERE hostel_id = $1 AND status <> 'draft') AS "hasActivities",
            EXISTS (SELECT FROM memberships WHERE hostel_id = $1) AS "hasGuests"`,
    [hostelId],
  );
}
