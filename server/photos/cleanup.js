import { DAY_MS } from '@bunkside/rules/time.js';
import { queryRows, runTransaction } from '../database/queries.js';

/** Rows are deleted in a transaction, so that a failure to remove the files leaves them for the next run. */
function deleteUnusedPhotosWhere({ pool, photoStore }, condition, values) {
  return runTransaction(pool, async (transaction) => {
    const rows = await queryRows(
      transaction,
      `DELETE FROM unused_photos WHERE ${condition} RETURNING url`,
      values,
    );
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
