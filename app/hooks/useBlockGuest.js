import { safetyApi } from '../services/api/safetyApi';
import { confirmAction } from '../services/confirm';
import { showErrorToast } from '../services/errorToast';
import { showToast } from '../services/toast';

/** Returns a function that confirms and blocks a guest. It shows the outcome and resolves with true on success. */
export function useBlockGuest() {
  const [blockGuest] = safetyApi.useBlockGuestMutation();

  return async function confirmAndBlock({ id, displayName }) {
    const isConfirmed = await confirmAction({
      title: `Block ${displayName}?`,
      message:
        'You won’t see each other’s messages or profiles. We don’t tell them, and you can undo it in Profile.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (!isConfirmed) return false;
    const { error } = await blockGuest(id);
    if (error) showErrorToast(error);
    else showToast(`${displayName} is blocked`);
    return !error;
  };
}
