import { getItemTitle } from '@bunkside/rules/mergeLists.js';
import { formatCount } from '@bunkside/rules/text.js';
import { getTimePart } from '@bunkside/rules/time.js';
import { askChoice, confirmAction } from '../../services/confirm';

function describeConflict({ baseItem, remoteItem }) {
  const title = getItemTitle(baseItem ?? remoteItem);
  if (remoteItem === undefined) return `They removed “${title}”.`;
  if (typeof remoteItem === 'string') return `They changed “${title}” to “${remoteItem}”.`;
  return `Under “${remoteItem.title}” they wrote: “${remoteItem.body}”`;
}

/** `merges` are results of mergeLists. Resolves with the side that wins their conflicts, or null on dismissal. */
export function askPreferredSide(merges) {
  const paragraphs = merges.flatMap(({ conflicts }) => conflicts.map(describeConflict));
  if (merges.some(({ hasOrderConflict }) => hasOrderConflict))
    paragraphs.push('They chose a different order.');
  return askChoice({
    title: 'A colleague changed this too',
    message: [...paragraphs, 'All other changes, yours and theirs, are kept either way.'].join('\n\n'),
    choices: [
      { label: 'Save my version', value: 'local' },
      { label: 'Save their version', value: 'remote' },
    ],
    cancelLabel: 'Keep editing',
  });
}

/** `activities` are the upcoming ones, at least one. */
export function confirmTimezoneChange(activities) {
  const [{ title, startAt }] = activities;
  const countText = formatCount(activities.length, 'upcoming activity', 'upcoming activities');
  return confirmAction({
    title: 'Activity times may change',
    message:
      `You have ${countText}. If clocks in the new time zone are ahead or behind, activity times move by as much, ` +
      `so “${title}” would no longer read ${getTimePart(startAt)}.\n\n` +
      'Guests aren’t told. Check each activity’s time after you save.',
    confirmLabel: 'Change time zone',
    cancelLabel: 'Keep editing',
  });
}
