import { useNavigation } from '@react-navigation/native';
import { deskApi } from '../services/api/deskApi';
import { askChoice } from '../services/confirm';
import { showToast } from '../services/toast';
import { useSession } from './useSession';

const REMOVE_CHOICE = { label: 'Remove guest', value: 'remove', variant: 'danger' };
const REMOVE_AND_SECURE_CHOICE = { label: 'Remove and review access', value: 'removeAndSecure' };

/** Returns `async ({ id, displayName })`, which asks for confirmation and resolves with true once removed. */
export function useRemoveGuest() {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const [sendRemoval] = deskApi.useRemoveGuestMutation();

  return async function removeGuest({ id, displayName }) {
    const choice = await askChoice({
      title: `Remove ${displayName}?`,
      message:
        'This ends their stay and bars their device until you undo it. ' +
        'They could still return in a private tab: to stop that, ' +
        `${isOwner ? '' : 'ask the owner to '}change the guest password or switch on approval.`,
      choices: isOwner ? [REMOVE_CHOICE, REMOVE_AND_SECURE_CHOICE] : [REMOVE_CHOICE],
    });
    if (!choice) return false;

    await sendRemoval(id).unwrap();
    showToast(`${displayName} was removed`);
    if (choice === REMOVE_AND_SECURE_CHOICE.value) navigation.navigate('GuestAccess');
    return true;
  };
}
