import { canChangeStatus, isEditableStatus, isOverCapacity } from '@bunkside/rules/activityStates.js';
import { formatDate } from '@bunkside/rules/time.js';
import { HttpError } from '../http/errors.js';
import { assertPhotosUsable } from '../photos/ownership.js';
import { announceCancellations, announceMoves, announcePublication } from './activityNotices.js';
import { mergeDetails } from './mergeDetails.js';
import { repeatActivity } from './repeatActivity.js';
import { applyScheduleChange, isSameSchedule, resolveChangedSchedule } from './schedule.js';
import { updateOccurrence } from './updateOccurrence.js';

const ERROR_MESSAGES_BY_STATUS = {
  draft: 'A draft can only be published or deleted.',
  published: 'This activity is already published. It can only be cancelled.',
  cancelled: 'This activity is cancelled, so it can’t be changed. Duplicate it to run it again.',
  past: 'This activity has ended, so it can’t be changed. Duplicate it to run it again.',
};

function assertChangesAllowed(activity, { status, ...fields }) {
  const isStatusAllowed = canChangeStatus(activity.status, status ?? activity.status);
  const areFieldsAllowed = isEditableStatus(activity.status) || Object.keys(fields).length === 0;
  if (!isStatusAllowed || !areFieldsAllowed) {
    throw new HttpError(409, 'invalid_state', ERROR_MESSAGES_BY_STATUS[activity.status]);
  }
}

/** Returns `{ previous, activity }` for each editable occurrence. Later ones follow the first one's new times. */
function planUpdates(occurrences, changes, timezone) {
  const [first] = occurrences;
  const firstSchedule = resolveChangedSchedule(first, changes, timezone);

  function getScheduleChanges(previous) {
    if (isSameSchedule(first, firstSchedule)) return {};
    if (previous === first) return firstSchedule;
    return applyScheduleChange(previous, { before: first, after: firstSchedule }, timezone);
  }

  function getNextStatus({ status }) {
    return changes.status && canChangeStatus(status, changes.status) ? changes.status : status;
  }

  return occurrences
    .filter((previous) => isEditableStatus(previous.status))
    .map((previous) => ({
      previous,
      activity: {
        ...mergeDetails(previous, changes),
        ...getScheduleChanges(previous),
        status: getNextStatus(previous),
      },
    }));
}

function getCapacityWarning(updates) {
  const update = updates.find(
    ({ previous, activity }) => activity.capacity !== previous.capacity && isOverCapacity(activity),
  );
  if (!update) return undefined;
  const { signupCount, capacity, startAt } = update.activity;
  return `${formatDate(startAt)} is over capacity (${signupCount}/${capacity}). Nobody has lost their seat.`;
}

/**
 * Applies the validated `changes` to the `occurrences` of lockOccurrences.
 * Returns the user's `warning`, if any, and the `previousPhotos` to clean up after the commit.
 */
export async function updateActivity(
  transaction,
  session,
  { occurrences, changes, emailSigners = false, now },
) {
  assertChangesAllowed(occurrences[0], changes);
  await assertPhotosUsable(transaction, session, 'photos', changes.photos ?? []);

  const updates = [];
  for (const plan of planUpdates(occurrences, changes, session.timezone)) {
    updates.push({ ...plan, ...(await updateOccurrence(transaction, { ...plan, emailSigners, now })) });
  }
  if (changes.repeat && changes.status !== 'cancelled') {
    await repeatActivity(transaction, session, {
      activity: updates[0].activity,
      repeat: changes.repeat,
      now,
    });
  }

  const filterUpdates = (event) => updates.filter((update) => update.event === event);
  const [publication] = filterUpdates('published');
  if (publication) await announcePublication(transaction, publication.activity, now);
  await announceMoves(transaction, filterUpdates('moved'), now);
  await announceCancellations(transaction, filterUpdates('cancelled'), now);
  return {
    warning: getCapacityWarning(updates),
    previousPhotos: occurrences.flatMap(({ photos }) => photos),
  };
}
