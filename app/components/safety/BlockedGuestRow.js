import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { safetyApi } from '../../services/api/safetyApi';
import { showToast } from '../../services/toast';
import Button from '../Button';
import ListRow from '../ListRow';

export default function BlockedGuestRow({ guest }) {
  const [unblockGuest] = safetyApi.useUnblockGuestMutation();
  const [handleUnblock, isUnblocking] = useAction(async () => {
    await unblockGuest(guest.id).unwrap();
    showToast(`${guest.displayName} is unblocked`);
  });
  return (
    <ListRow
      title={guest.displayName}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${guest.displayName}`}
          variant="secondary"
          compact
          busy={isUnblocking}
          style={styles.button}
          onPress={handleUnblock}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: SPACING.md } });
