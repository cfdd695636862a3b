import { safetyApi } from '../services/api/safetyApi';
import { askChoice } from '../services/confirm';
import { showErrorToast } from '../services/errorToast';
import { showToast } from '../services/toast';

const HOUR_CHOICES = [
  { label: 'For 1 hour', value: 1 },
  { label: 'For 24 hours', value: 24 },
  { label: 'For 7 days', value: 7 * 24 },
];

/** Returns a function that asks for a duration and mutes a guest. It resolves with true on success. */
export function useMuteGuest() {
  const [muteGuest] = safetyApi.useMuteGuestMutation();

  return async function confirmAndMute({ id, displayName }) {
    const hours = await askChoice({
      title: `Mute ${displayName}?`,
      message: 'They can still read the chat and join activities, but can’t send messages.',
      choices: HOUR_CHOICES,
    });
    if (hours === null) return false;
    const { error } = await muteGuest({ guestId: id, hours });
    if (error) showErrorToast(error);
    else showToast(`${displayName} is muted`);
    return !error;
  };
}
