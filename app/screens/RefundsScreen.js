import { StyleSheet } from 'react-native';
import EmptyState from '../components/EmptyState';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import RefundList from '../components/signups/RefundList';
import { formatDueTotals } from '../components/signups/signupTexts';
import Skeleton from '../components/Skeleton';
import { SPACING } from '../constants/layout';
import { refundApi } from '../services/api/refundApi';

function renderRefunds(refunds) {
  if (refunds.length > 0) return <RefundList refunds={refunds} />;
  return (
    <EmptyState
      icon="cash-check"
      title="All settled"
      message="When a paid seat is given up or cancelled, the money to give back appears here."
    />
  );
}

export default function RefundsScreen() {
  const query = refundApi.useGetRefundsQuery();
  return (
    <Screen
      scrollable={false}
      title="Refunds"
      subtitle={query.data && `${formatDueTotals(query.data) || 'Nothing'} to give back`}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryState query={query} skeleton={<Skeleton style={styles.skeleton} />}>
        {renderRefunds}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: SPACING.lg } });
