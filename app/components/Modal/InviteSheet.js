import { formatInviteCode } from '@bunkside/rules/invites.js';
import { formatDayAndTime } from '@bunkside/rules/time.js';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { createThemedStyles } from '../../hooks/useTheme';
import { staffApi } from '../../services/api/staffApi';
import { copyText } from '../../services/clipboard';
import { confirmAction } from '../../services/confirm';
import { shareText } from '../../services/shareText';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Sheet from './Sheet';

export default function InviteSheet({ invite, hostel, now, onClose }) {
  const styles = useStyles();
  const formattedCode = formatInviteCode(invite.code);
  const invitation = `Join the staff of ${hostel.name} on Bunkside. Your invite code is ${formattedCode}.\n${invite.url}`;
  const [revokeInvite, { isLoading: isRevoking }] = staffApi.useRevokeInviteMutation();
  const [confirmRevocation] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invite?',
      message: `${formattedCode} will stop working straight away.`,
      confirmLabel: 'Revoke invite',
      destructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite(invite.id).unwrap();
    showToast('Invite revoked');
    onClose();
  });

  const footer = (
    <>
      <Button label="Share invite" icon="share-variant-outline" onPress={() => shareText(invitation)} />
      <ButtonRow
        buttons={[
          { label: 'Copy code', onPress: () => copyText(invite.code, 'Invite code copied') },
          { label: 'Revoke', variant: 'danger', busy: isRevoking, onPress: confirmRevocation },
        ]}
      />
    </>
  );
  return (
    <Sheet visible title="Staff invite" footer={footer} onClose={onClose}>
      <View style={styles.codeBox}>
        <AppText selectable variant="detailTitle" color="primary" centered style={styles.code}>
          {formattedCode}
        </AppText>
        <AppText variant="caption" color="muted" centered>
          {`Expires: ${formatDayAndTime(invite.expiresAt, now)}`}
        </AppText>
      </View>
      <AppText variant="small" color="muted" centered>
        It lets one person join your staff. They enter it when they create their account.
      </AppText>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  codeBox: {
    gap: SPACING.xs,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  code: { letterSpacing: 3 },
}));
