import { isFull } from '@bunkside/rules/activityStates.js';
import { describeOverbooking } from '../components/signups/signupTexts';
import { signupApi } from '../services/api/signupApi';
import { confirmAction } from '../services/confirm';
import { showToast } from '../services/toast';

/** Returns `async (waitlistEntry)`, which asks first if `activity` is full and resolves with true once seated. */
export function useGiveSeat(activity) {
  const [promoteGuest] = signupApi.usePromoteGuestMutation();

  return async function giveSeat({ membershipId, name }) {
    const isConfirmed =
      !isFull(activity) ||
      (await confirmAction({
        title: `Give ${name} a seat?`,
        message: describeOverbooking(activity),
        confirmLabel: 'Give a seat anyway',
      }));
    if (!isConfirmed) return false;

    await promoteGuest({ activityId: activity.id, membershipId }).unwrap();
    showToast(`${name} has a seat`);
    return true;
  };
}
