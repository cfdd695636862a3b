import { formatDayAndTime } from '@bunkside/rules/time.js';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useHostelNow } from '../../hooks/useHostelNow';
import { useMuteGuest } from '../../hooks/useMuteGuest';
import { useRemoveGuest } from '../../hooks/useRemoveGuest';
import { safetyApi } from '../../services/api/safetyApi';
import Button from '../Button';
import Notice from '../Notice';
import Row from '../Row';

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

  return (
    <>
      {isMuted && (
        <Notice
          tone="warning"
          icon="volume-off"
          message={`Mute ends: ${formatDayAndTime(guest.mutedUntil, now)}`}
        />
      )}
      <Row wrap>
        <Button
          label={isMuted ? 'Unmute' : 'Mute'}
          icon={isMuted ? 'volume-high' : 'volume-off'}
          variant="secondary"
          compact
          busy={isTogglingMute}
          style={styles.button}
          onPress={toggleMute}
        />
        <Button
          label="Remove"
          icon="account-remove-outline"
          variant="danger"
          compact
          busy={isRemoving}
          style={styles.button}
          onPress={handleRemove}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
