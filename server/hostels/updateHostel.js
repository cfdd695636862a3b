import { recalculateAccessEnds } from '../access/departure.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { updateRow } from '../database/rows.js';
import { requireRecord } from '../http/errors.js';
import { deleteUnusedPhotos } from '../photos/cleanup.js';
import { assertPhotosUsable } from '../photos/ownership.js';
import { convertToColumns } from './columns.js';
import { assertTimezoneSupported, convertConflictError } from './constraints.js';
import { enqueueLinkChangeMail } from './linkChangeMail.js';
import { assertListsVersion } from './listsVersion.js';

/** Returns the hostel's row from before and after the update. */
async function updateColumns(transaction, hostelId, { columns, listsVersion }) {
  const previousRow = requireRecord(
    await queryRow(transaction, 'SELECT * FROM hostels WHERE id = $1 FOR NO KEY UPDATE', [hostelId]),
  );
  if (listsVersion) assertListsVersion(previousRow, listsVersion);
  try {
    return { previousRow, row: await updateRow(transaction, 'hostels', hostelId, columns) };
  } catch (error) {
    throw convertConflictError(error);
  }
}

/**
 * Applies `changes`, a subset of hostelSchema's fields, to the hostel of `session`.
 * Throws 409 when the optional `listsVersion` is outdated.
 */
export async function updateHostel(context, session, { changes, listsVersion }) {
  if (Object.keys(changes).length === 0) return;
  if (changes.timezone) await assertTimezoneSupported(context.pool, changes.timezone);
  const { hostelId } = session;

  const replacedPhotoUrl = await runTransaction(context.pool, async (transaction) => {
    await assertPhotosUsable(transaction, session, 'coverPhotoUrl', [changes.coverPhotoUrl]);
    const { previousRow, row } = await updateColumns(transaction, hostelId, {
      columns: convertToColumns(changes),
      listsVersion,
    });
    if (row.timezone !== previousRow.timezone) {
      await recalculateAccessEnds(transaction, { hostelId, timezone: row.timezone });
    }
    if (row.reservation_url !== previousRow.reservation_url && session.role !== 'owner') {
      await enqueueLinkChangeMail(transaction, {
        hostelRow: row,
        previousUrl: previousRow.reservation_url,
        editorName: session.name,
      });
    }
    return row.cover_photo_url === previousRow.cover_photo_url ? null : previousRow.cover_photo_url;
  });
  if (replacedPhotoUrl) await deleteUnusedPhotos(context, { urls: [replacedPhotoUrl] });
}
