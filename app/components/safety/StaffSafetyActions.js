import { formatDayAndTime } from '@bunkside/rules/time.js';
import { useAction } from '../../hooks/useAction';
import { useHostelNow } from '../../hooks/useHostelNow';
import { useMuteGuest } from '../../hooks/useMuteGuest';
import { useRemoveGuest } from '../../hooks/useRemoveGuest';
import { safetyApi } from '../../services/api/safetyApi';
import ButtonRow from '../ButtonRow';
import Notice from '../Notice';

/** What staff can do about a guest. */
export default function StaffSafetyActions({ guest, onRemoved }) {
  const now = useHostelNow();
  const muteGuest = useMuteGuest();
  const removeGuest = useRemoveGuest();
  const [unmuteGuest] = safetyApi.useUnmuteGuestMutation();
  const isMuted = Boolean(guest.mutedUntil);
  const [toggleMute, isTogglingMute] = useAction(() =>
    isMuted ? unmuteGuest(guest.id).unwrap() : muteGuest(guest),
  );
  const [handleRemove, isRemoving] = useAction(async () => {
    if (await removeGuest(guest)) onRemoved();
  });

  const muteButton = isMuted
    ? { label: 'Unmute', icon: 'volume-high' }
    : { label: 'Mute', icon: 'volume-off' };
  const buttons = [
    { ...muteButton, busy: isTogglingMute, onPress: toggleMute },
    {
      label: 'Remove',
      icon: 'account-remove-outline',
      variant: 'danger',
      busy: isRemoving,
      onPress: handleRemove,
    },
  ];

  return (
    <>
      {isMuted && (
        <Notice
          tone="warning"
          icon="volume-off"
          message={`Mute ends: ${formatDayAndTime(guest.mutedUntil, now)}`}
        />
      )}
      <ButtonRow buttons={buttons} />
    </>
  );
}
