import { askUpdateOptions } from '../components/activities/activityPrompts';
import { activityApi } from '../services/api/activityApi';
import { showToast } from '../services/toast';

const TOASTS_BY_STATUS = { published: 'Published', cancelled: 'Activity cancelled' };

/** Returns `async (activity, changes) => boolean`, which prompts as needed and saves. False means dismissed. */
export function useUpdateActivity() {
  const [updateActivity] = activityApi.useUpdateActivityMutation();
  return async function confirmAndUpdate(activity, changes) {
    const options = await askUpdateOptions(activity, changes);
    if (!options) return false;
    const { warning } = await updateActivity({ id: activity.id, ...changes, ...options }).unwrap();
    showToast(warning ?? TOASTS_BY_STATUS[changes.status] ?? 'Changes saved');
    return true;
  };
}
