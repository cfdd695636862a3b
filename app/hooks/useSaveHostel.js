import { MAX_LENGTHS_BY_LIST_NAME } from '@bunkside/rules/hostels.js';
import { mergeLists } from '@bunkside/rules/mergeLists.js';
import { askPreferredSide, confirmTimezoneChange } from '../components/hostelForm/hostelPrompts';
import { activityApi } from '../services/api/activityApi';
import { hostelApi } from '../services/api/hostelApi';

function getChangedListNames(changes) {
  return Object.keys(MAX_LENGTHS_BY_LIST_NAME).filter((name) => name in changes);
}

/** Throws an error of the API's shape when the merged `items` exceed the limit of the list `name`. */
function assertListFits({ name, items }) {
  const maxLength = MAX_LENGTHS_BY_LIST_NAME[name];
  if (items.length <= maxLength) return;
  const message = `A colleague added some too, and ${maxLength} is the limit. Remove ${items.length - maxLength} and save again.`;
  throw { message, fields: { [name]: message } };
}

/** Returns the lists of `changes` merged with `currentLists`, or null when the user leaves a conflict open. */
async function mergeChangedLists({ baseHostel, changes, currentLists }) {
  function mergeEachList(preferredSide) {
    return getChangedListNames(changes).map((name) => {
      // A blank contact row casts to null.
      const local = changes[name].filter(Boolean);
      return {
        name,
        ...mergeLists({ base: baseHostel[name], local, remote: currentLists[name], preferredSide }),
      };
    });
  }

  let merges = mergeEachList('local');
  if (merges.some(({ conflicts, hasOrderConflict }) => conflicts.length > 0 || hasOrderConflict)) {
    const preferredSide = await askPreferredSide(merges);
    if (!preferredSide) return null;
    merges = mergeEachList(preferredSide);
  }
  merges.forEach(assertListFits);
  return Object.fromEntries(merges.map(({ name, items }) => [name, items]));
}

/**
 * Returns `saveHostel(changes)` for a form that opened with `baseHostel`. It resolves with true once saved,
 * and with false when the user cancels at a prompt.
 */
export function useSaveHostel(baseHostel) {
  const [updateHostel] = hostelApi.useUpdateHostelMutation();
  const [getActivities] = activityApi.useLazyGetActivitiesQuery();

  async function confirmActivityTimes() {
    const activities = (await getActivities().unwrap()).filter(({ status }) => status === 'published');
    return activities.length === 0 || confirmTimezoneChange(activities);
  }

  /** Sends `body`. When its `listsVersion` is outdated, merges `changes` into the stored lists and retries. */
  async function sendChanges(changes, body) {
    const { error } = await updateHostel({ hostelId: baseHostel.id, changes: body });
    if (!error) return true;
    if (error.code !== 'lists_changed') throw error;
    const mergedLists = await mergeChangedLists({ baseHostel, changes, currentLists: error.current });
    if (!mergedLists) return false;
    return sendChanges(changes, { ...changes, ...mergedLists, listsVersion: error.current.listsVersion });
  }

  return async function saveHostel(changes) {
    if (changes.timezone && !(await confirmActivityTimes())) return false;
    const hasListChanges = getChangedListNames(changes).length > 0;
    return sendChanges(
      changes,
      hasListChanges ? { ...changes, listsVersion: baseHostel.listsVersion } : changes,
    );
  };
}
