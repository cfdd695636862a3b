import { createHash } from 'node:crypto';
import { HttpError } from '../http/errors.js';

/** Returns a digest that changes whenever one of the hostel's lists does. */
export function computeListsVersion({ phones, emails, guideSections }) {
  return createHash('sha256')
    .update(JSON.stringify([phones, emails, guideSections]))
    .digest('base64url');
}

/** Throws 409, with the stored lists and their version, unless the lists of `hostelRow` have `expectedVersion`. */
export function assertListsVersion(hostelRow, expectedVersion) {
  const lists = {
    phones: hostelRow.phones,
    emails: hostelRow.emails,
    guideSections: hostelRow.guide_sections,
  };
  const listsVersion = computeListsVersion(lists);
  if (listsVersion === expectedVersion) return;
  throw new HttpError(409, 'lists_changed', 'A colleague changed this while you were editing.', {
    current: { ...lists, listsVersion },
  });
}
