import { formatMoney } from '@bunkside/rules/money.js';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { refundApi } from '../../services/api/refundApi';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Row from '../Row';
import { getSignerName } from './signupTexts';

const REASON_LABELS = {
  guest_cancelled: 'Cancelled their seat',
  stay_ended: 'Left the hostel',
  removed: 'Removed by staff',
  activity_cancelled: 'Activity cancelled',
};

const APPEARANCES_BY_STATUS = {
  due: { icon: 'cash-clock', tone: 'warning' },
  refunded: { icon: 'cash-refund', tone: 'muted' },
  kept: { icon: 'cash-check', tone: 'primary' },
};

/** `activityLabel` names the activity, for a list that spans several. */
export default function RefundCard({ refund, activityLabel }) {
  const isOffline = useIsOffline();
  const [updateRefund] = refundApi.useUpdateRefundMutation();
  const [setStatus, isSaving] = useAction((status) => updateRefund({ id: refund.id, status }).unwrap());
  const { icon, tone } = APPEARANCES_BY_STATUS[refund.status];
  const isDue = refund.status === 'due';
  const name = getSignerName(refund);

  function renderButton(label, status, variant) {
    return (
      <Button
        compact
        label={label}
        variant={variant}
        disabled={isOffline || isSaving}
        onPress={() => setStatus(status)}
      />
    );
  }

  // Undo is on another row than Refunded, so that a double tap cannot reach it.
  return (
    <Card padded={false} role="group" aria-label={`Refund for ${name}`}>
      <ListRow
        icon={icon}
        tone={tone}
        label={REASON_LABELS[refund.reason]}
        title={name}
        subtitle={[activityLabel, refund.email, refund.note].filter(Boolean).join('\n')}
        trailing={!isDue && renderButton('Undo', 'due', 'text')}
      />
      <Row wrap style={styles.footer}>
        <AppText weight="bold" color={tone} style={styles.amount}>
          {formatMoney(refund.amount, refund.currency)} {refund.status}
        </AppText>
        {isDue && (
          <Row>
            {renderButton('Kept', 'kept', 'secondary')}
            {renderButton('Refunded', 'refunded', 'primary')}
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  amount: { flexGrow: 1 },
});
