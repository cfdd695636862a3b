// Each prompt resolves with null or false when it is dismissed.
import { isOverCapacity } from '@bunkside/rules/activityStates.js';
import { formatCount } from '@bunkside/rules/text.js';
import { formatDate } from '@bunkside/rules/time.js';
import { askChoice, confirmAction } from '../../services/confirm';

const VERBS_BY_STATUS = { published: 'Publish', cancelled: 'Cancel' };
const ANNOUNCED_FIELD_NAMES = ['startAt', 'endAt', 'meetingPoint', 'price', 'currency'];
const CHAT_NOTICE_TEXT = 'A notice goes in the chat, but people added at the desk may not see it.';
const DISMISS_LABEL = 'Go back';

function describeSigners({ signupCount }) {
  return `${formatCount(signupCount, 'person has', 'people have')} signed up.`;
}

/** Resolves with the scope in which to apply `changes`. */
export async function askScope(activity, changes) {
  const isOnlyAddingDates = Object.keys(changes).every((name) => name === 'repeat');
  if (activity.seriesId === null || isOnlyAddingDates) return 'single';
  const verb = VERBS_BY_STATUS[changes.status] ?? 'Change';
  return askChoice({
    title: `${verb} which dates?`,
    message: `This activity repeats. You’re looking at ${formatDate(activity.startAt)}.`,
    choices: [
      { label: 'Only this date', value: 'single' },
      { label: 'This and all later dates', value: 'following' },
    ],
    cancelLabel: DISMISS_LABEL,
  });
}

function confirmLowerCapacity(activity, capacity) {
  return confirmAction({
    title: 'Fewer seats than sign-ups',
    message: `${describeSigners(activity)} With a capacity of ${capacity}, they all keep their seat, but nobody else can sign up.`,
    confirmLabel: 'Lower capacity',
    cancelLabel: DISMISS_LABEL,
  });
}

/** Returns how the signers are told, or null when there are none. Later dates may have their own signers. */
function describeNotification(activity, scope) {
  if (scope === 'following')
    return `${CHAT_NOTICE_TEXT} You can also email those who signed up for these dates.`;
  if (activity.signupCount === 0) return null;
  return `${describeSigners(activity)} ${CHAT_NOTICE_TEXT} You can also email those who gave an address.`;
}

function askCancelOptions(activity, scope) {
  const notification = describeNotification(activity, scope);
  const mayHavePayments = activity.hasPayments || scope === 'following';
  const refundNote = mayHavePayments && 'Any money taken moves to Refunds due.';
  const createChoice = (label, emailSigners) => ({
    label,
    value: { scope, emailSigners },
    variant: 'danger',
  });
  return askChoice({
    title: scope === 'following' ? 'Cancel this and all later dates?' : 'Cancel this activity?',
    message: [notification, refundNote, 'This can’t be undone.'].filter(Boolean).join(' '),
    choices: notification
      ? [createChoice('Cancel and email them', true), createChoice('Cancel without email', false)]
      : [createChoice('Cancel activity', false)],
    cancelLabel: 'Keep it',
  });
}

async function askAnnouncementOptions(activity, scope) {
  const notification = describeNotification(activity, scope);
  if (!notification) return { scope };
  return askChoice({
    title: 'Tell guests about the change',
    message: notification,
    choices: [
      { label: 'Save and email them', value: { scope, emailSigners: true }, variant: 'primary' },
      { label: 'Save without email', value: { scope, emailSigners: false } },
    ],
    cancelLabel: DISMISS_LABEL,
  });
}

/** Resolves with the `{ scope, emailSigners? }` to send together with `changes`. */
export async function askUpdateOptions(activity, changes, scope) {
  if (changes.status === 'cancelled') return askCancelOptions(activity, scope);

  const needsCapacityWarning = 'capacity' in changes && isOverCapacity({ ...activity, ...changes });
  if (needsCapacityWarning && !(await confirmLowerCapacity(activity, changes.capacity))) return null;

  const isAnnounced =
    activity.status === 'published' && ANNOUNCED_FIELD_NAMES.some((name) => name in changes);
  return isAnnounced ? askAnnouncementOptions(activity, scope) : { scope };
}

function describeDeletion(activity, scope) {
  if (scope === 'following') return `Their sign-up lists go too. ${CHAT_NOTICE_TEXT}`;
  if (activity.signupCount === 0) return 'Nobody has signed up.';
  if (activity.status !== 'published') return 'Its sign-up list goes too.';
  return `${describeSigners(activity)} ${CHAT_NOTICE_TEXT} To email them, cancel it instead.`;
}

export function confirmDeletion(activity, scope) {
  return confirmAction({
    title: scope === 'following' ? 'Delete this and all later dates?' : 'Delete this activity?',
    message: `${describeDeletion(activity, scope)} This can’t be undone.`,
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep it',
    destructive: true,
  });
}
