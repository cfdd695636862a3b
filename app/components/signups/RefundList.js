import { matchesSearch } from '@bunkside/rules/text.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHostelNow } from '../../hooks/useHostelNow';
import { formatStartAndTitle } from '../activities/activityLabels';
import EmptyState from '../EmptyState';
import SearchInput from '../form/SearchInput';
import ResultList from '../ResultList';
import RefundCard from './RefundCard';

export default function RefundList({ refunds }) {
  const now = useHostelNow();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const [searchText, setSearchText] = useState('');
  const matchingRefunds = refunds.filter(({ name, email, note, activity }) =>
    matchesSearch(searchText, [name, email, note, activity.title]),
  );

  return (
    <ResultList
      data={matchingRefunds}
      keyExtractor={(refund) => refund.id}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View style={styles.item}>
          <SearchInput label="Search refunds" value={searchText} onChangeText={setSearchText} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="magnify" tone="muted" title="No matches" message="Try another spelling." />
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RefundCard refund={item} activityLabel={formatStartAndTitle(item.activity, now)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg } });
