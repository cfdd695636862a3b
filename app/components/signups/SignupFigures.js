import { formatMoney, isZeroAmount } from '@bunkside/rules/money.js';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import Badge from '../Badge';
import FigureStrip from '../FigureStrip';
import Row from '../Row';

/** Keeps a badge once nothing is due, so that settling the last refund does not shift the list. */
function RefundTotals({ list: { activity, refundsDueTotal, keptTotal } }) {
  const { currency } = activity;
  return (
    <Row wrap style={styles.refundTotals}>
      {isZeroAmount(refundsDueTotal) ? (
        <Badge tone="muted" label="No refunds due" />
      ) : (
        <Badge tone="warning" label={`Refunds due: ${formatMoney(refundsDueTotal, currency)}`} />
      )}
      {!isZeroAmount(keptTotal) && <Badge label={`Also kept: ${formatMoney(keptTotal, currency)}`} />}
    </Row>
  );
}

export default function SignupFigures({ list }) {
  const { signupCount, capacity, currency } = list.activity;
  const figures = [
    { label: 'Signed up', value: capacity ? `${signupCount}/${capacity}` : signupCount },
    { label: 'Paid total', value: formatMoney(list.paidTotal, currency) },
    { label: 'Arrived', value: list.signups.filter((signup) => signup.arrived).length },
  ];
  return (
    <>
      <FigureStrip figures={figures} />
      {list.refunds.length > 0 && <RefundTotals list={list} />}
    </>
  );
}

const styles = StyleSheet.create({
  refundTotals: { justifyContent: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
