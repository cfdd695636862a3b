import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { refundApi } from '../../services/api/refundApi';
import Card from '../Card';
import ListRow from '../ListRow';
import { formatDueTotals } from './signupTexts';

/** Leads staff to the Refunds screen. Renders nothing unless a refund is due. */
export default function RefundsDueBanner() {
  const navigation = useNavigation();
  const { data: refunds = [] } = refundApi.useGetRefundsQuery();
  const dueTotals = formatDueTotals(refunds);
  if (dueTotals === '') return null;
  return (
    <Card padded={false} style={styles.banner}>
      <ListRow
        icon="cash-clock"
        tone="warning"
        title={`Refunds due: ${dueTotals}`}
        onPress={() => navigation.navigate('Refunds')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.md, marginHorizontal: SPACING.lg } });
