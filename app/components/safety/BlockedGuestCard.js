import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { safetyApi } from '../../services/api/safetyApi';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import Avatar from '../Avatar';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Row from '../Row';

/** It offers Report, because a block hides the messages and the profile that otherwise lead there. */
export default function BlockedGuestCard({ guest: { id, displayName }, onReport }) {
  const [unblockGuest] = safetyApi.useUnblockGuestMutation();
  const [handleUnblock, isUnblocking] = useAction(async () => {
    await unblockGuest(id).unwrap();
    showToast(`${displayName} is unblocked`);
  });
  const hasProfile = displayName !== FORMER_GUEST_NAME;
  const buttons = [
    hasProfile && {
      label: 'Report',
      'aria-label': `Report ${displayName}`,
      icon: 'flag-outline',
      onPress: onReport,
    },
    { label: 'Unblock', 'aria-label': `Unblock ${displayName}`, busy: isUnblocking, onPress: handleUnblock },
  ];
  return (
    <Card>
      <Row gap="md">
        <Avatar id={id} name={displayName} />
        <AppText weight="bold" style={styles.name}>
          {displayName}
        </AppText>
      </Row>
      {!hasProfile && (
        <AppText variant="small" color="muted">
          Their profile is gone. They stay blocked if they join again on the same device.
        </AppText>
      )}
      <ButtonRow buttons={buttons} />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
