import { formatElapsedTime, getDatePart } from '@bunkside/rules/time.js';
import { SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { createThemedStyles } from '../../hooks/useTheme';
import { deskApi } from '../../services/api/deskApi';
import { confirmAction } from '../../services/confirm';
import { showToast } from '../../services/toast';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Row from '../Row';
import { describeDeparture } from './deskItems';

/** Keeps its height once `guest` is admitted, so that the next card's buttons do not move. */
export default function WaitingGuestCard({ guest, now }) {
  const { id, displayName, email, departureDate, joinedAt } = guest;
  const isAdmitted = guest.status === 'active';
  const styles = useStyles();
  const [approveGuest] = deskApi.useApproveGuestMutation();
  const [checkOutGuest] = deskApi.useCheckOutGuestMutation();

  const [admitGuest, isAdmitting] = useAction(async () => {
    await approveGuest(id).unwrap();
    showToast(`${displayName} is in`);
  });
  const [declineGuest] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Decline ${displayName}?`,
      message: 'They won’t see anything of your hostel. They can ask again.',
      confirmLabel: 'Decline',
      destructive: true,
    });
    if (isConfirmed) await checkOutGuest(id).unwrap();
  });

  return (
    <Card padded={false} style={[styles.card, isAdmitted && styles.admittedCard]}>
      <ListRow
        leading={<Avatar id={id} name={displayName} photoUrl={guest.photoUrl} />}
        label={`Asked to join ${formatElapsedTime(Date.parse(now) - Date.parse(joinedAt))}`}
        title={displayName}
        subtitle={[describeDeparture(departureDate, getDatePart(now)), email].filter(Boolean).join(' · ')}
      />
      <Row style={styles.actions}>
        {!isAdmitted && (
          <Button
            label="Decline"
            aria-label={`Decline ${displayName}`}
            variant="danger"
            compact
            onPress={declineGuest}
          />
        )}
        <Button
          label={isAdmitted ? 'They’re in' : 'Let in'}
          aria-label={isAdmitted ? `They’re in: ${displayName}` : `Let in ${displayName}`}
          icon="check"
          variant={isAdmitted ? 'secondary' : 'primary'}
          compact
          busy={isAdmitting}
          disabled={isAdmitted}
          style={styles.mainAction}
          onPress={admitGuest}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.primary },
  admittedCard: { borderColor: colors.divider },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  mainAction: { flex: 1 },
}));
