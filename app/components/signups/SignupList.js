import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRetainedIds } from '../../hooks/useRetainedIds';
import EmptyState from '../EmptyState';
import ResultList from '../ResultList';
import Section from '../Section';
import { buildFilters, buildListItems, countRecords, selectRetainedRecords } from './listItems';
import RefundCard from './RefundCard';
import SignupCard from './SignupCard';
import SignupListHeader from './SignupListHeader';
import WaitlistCard from './WaitlistCard';

function ListItem({ item, activity, now, onEdit }) {
  if (item.type === 'heading') return <Section title={item.title} />;
  if (item.type === 'refund') return <RefundCard refund={item.record} />;
  if (item.type === 'waitlist')
    return <WaitlistCard key={item.key} entry={item.record} activity={activity} now={now} />;
  return <SignupCard signup={item.record} activity={activity} now={now} onEdit={onEdit} />;
}

function EmptyList({ hasRecords, filter }) {
  if (!hasRecords) {
    return (
      <EmptyState
        icon="clipboard-account-outline"
        title="No sign-ups yet"
        message="Guests appear here as they sign up, or you can add them yourself."
      />
    );
  }
  if (countRecords(filter) === 0) return <EmptyState icon="check-all" title={filter.emptyTitle} />;
  return (
    <EmptyState icon="magnify" tone="muted" title="No matches" message="Try another spelling or filter." />
  );
}

/** A row that stops matching the filter stays until a filter chip is pressed. */
export default function SignupList({ list, now, query, onQueryChange, onEdit }) {
  const bottomInset = useBottomInset();
  const [filterLabel, setFilterLabel] = useState(null);
  const filters = buildFilters(list);
  const filter = filters.find(({ label }) => label === filterLabel) ?? filters[0];
  const hasRecords = countRecords(list) > 0;
  const [signupIds, resetSignupIds] = useRetainedIds(filter.signups.map(({ id }) => id));
  const [waitingGuestIds, resetWaitingGuestIds] = useRetainedIds(
    filter.waitlist.map(({ membershipId }) => membershipId),
  );
  const records = { ...selectRetainedRecords(list, { signupIds, waitingGuestIds }), refunds: filter.refunds };

  function selectFilter(label) {
    setFilterLabel(label);
    resetSignupIds();
    resetWaitingGuestIds();
  }

  return (
    <ResultList
      data={buildListItems(list.activity, records, query)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
      ListHeaderComponent={
        hasRecords && (
          <SignupListHeader
            activity={list.activity}
            filters={filters}
            selectedFilter={filter}
            query={query}
            onSelectFilter={selectFilter}
            onQueryChange={onQueryChange}
          />
        )
      }
      ListEmptyComponent={<EmptyList hasRecords={hasRecords} filter={filter} />}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ListItem item={item} activity={list.activity} now={now} onEdit={onEdit} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
