import { useNavigation } from '@react-navigation/native';
import { deskApi } from '../services/api/deskApi';
import { askChoice } from '../services/confirm';
import { showToast } from '../services/toast';
import { useSession } from './useSession';

const REMOVE_CHOICE = { label: 'Remove guest', value: 'remove', variant: 'danger' };
const REMOVE_AND_SECURE_CHOICE = { label: 'Remove and open Guest access', value: 'removeAndSecure' };

/** Returns `async ({ id, displayName })`, which asks for confirmation and resolves with true once removed. */
export function useRemoveGuest() {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const [sendRemoval] = deskApi.useRemoveGuestMutation();

  return async function removeGuest({ id, displayName }) {
    const choice = await askChoice({
      title: `Remove ${displayName}?`,
      message:
        'Their stay ends now, and their device is barred until you undo it in Guests.\n\n' +
        'Another phone or a private tab counts as a new device. To really keep someone out, ' +
        `${isOwner ? '' : 'ask the owner to '}change the guest password, which also replaces the QR code, ` +
        'or have reception approve new guests.',
      choices: isOwner ? [REMOVE_CHOICE, REMOVE_AND_SECURE_CHOICE] : [REMOVE_CHOICE],
    });
    if (!choice) return false;

    await sendRemoval(id).unwrap();
    showToast(`${displayName} was removed`);
    if (choice === REMOVE_AND_SECURE_CHOICE.value) navigation.navigate('GuestAccess');
    return true;
  };
}
