import { queryRows } from '../database/queries.js';
import { createValidationError } from '../http/errors.js';

/**
 * Throws 400 on `fieldName` unless each of `urls` was uploaded by `session` or in its hostel. Null items
 * are skipped. Inside a transaction, the row lock keeps the cleanup job from deleting the photos.
 */
export async function assertPhotosUsable(database, session, fieldName, urls) {
  const uniqueUrls = [...new Set(urls.filter(Boolean))];
  if (uniqueUrls.length === 0) return;
  const rows = await queryRows(
    database,
    'SELECT FROM photos WHERE url = ANY($1) AND (hostel_id = $2 OR uploader_id = $3) FOR SHARE',
    [uniqueUrls, session.hostelId, session.id],
  );
  if (rows.length < uniqueUrls.length) {
    throw createValidationError({
      [fieldName]: 'A photo is no longer available. Remove it and add it again.',
    });
  }
}
