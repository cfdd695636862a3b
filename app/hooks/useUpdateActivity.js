import { askScope, askUpdateOptions } from '../components/activities/activityPrompts';
import { activityApi } from '../services/api/activityApi';
import { showToast } from '../services/toast';

const TOASTS_BY_STATUS = { published: 'Published', cancelled: 'Activity cancelled' };

/**
 * Returns `async (activity, changes, presetScope?) => boolean`, which shows the prompts that apply and saves.
 * It resolves with false when a prompt is dismissed.
 */
export function useUpdateActivity() {
  const [updateActivity] = activityApi.useUpdateActivityMutation();
  return async function confirmAndUpdate(activity, changes, presetScope) {
    const scope = presetScope ?? (await askScope(activity, changes));
    if (!scope) return false;
    const options = await askUpdateOptions(activity, changes, scope);
    if (!options) return false;

    const { warning } = await updateActivity({ id: activity.id, ...changes, ...options }).unwrap();
    showToast(warning ?? TOASTS_BY_STATUS[changes.status] ?? 'Changes saved');
    return true;
  };
}
