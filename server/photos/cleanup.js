import { DAY_MS } from '@bunkside/rules/time.js';
import { queryRows, runTransaction } from '../database/queries.js';

/** Rows are deleted in a transaction, so that a failure to remove the files leaves them for the next run. */
function deleteUnusedPhotosWhere({ pool, photoStore }, condition, values) {
  return runTransaction(pool, async (transaction) => {
    // A photo that a concurrent save has locked is skipped. The DELETE takes a new snapshot, so it also sees
    // a reference that was committed while the SELECT ran.
    const candidates = await queryRows(
      transaction,
      `SELECT url FROM unused_photos WHERE ${condition} FOR UPDATE SKIP LOCKED`,
      values,
    );
    const rows = await queryRows(transaction, 'DELETE FROM unused_photos WHERE url = ANY($1) RETURNING url', [
      candidates.map(({ url }) => url),
    ]);
    for (const { url } of rows) await photoStore.remove(url);
  });
}

/**
 * Deletes the photos that nothing references among `urls`, the uploads of `uploaderId` and those of `hostelId`.
 * Call it after the commit that removed the references. It logs a failure, which the hourly job then retries.
 */
export async function deleteUnusedPhotos(context, { urls = [], uploaderId, hostelId }) {
  try {
    await deleteUnusedPhotosWhere(context, 'url = ANY($1) OR uploader_id = $2 OR hostel_id = $3', [
      urls,
      uploaderId,
      hostelId,
    ]);
  } catch (error) {
    context.log.error({ err: error }, 'photo deletion failed');
  }
}

/** Deletes unreferenced photos older than one day. Newer ones may belong to a form that is still open. */
export function deleteAbandonedPhotos(context) {
  return deleteUnusedPhotosWhere(context, 'created_at < $1', [new Date(context.clock.now() - DAY_MS)]);
}
