import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import Entrance from '../Entrance';
import QueryState from '../QueryState';
import ResultList from '../ResultList';

/** A refreshable list of the Activities tab. Without items, it shows `skeleton`, the error or `emptyState`. */
export default function BoardList({ query, skeleton, emptyState, data = [], ...listProps }) {
  const paddingBottom = useBottomInset() + SPACING.xxl;
  const [refresh, isRefreshing] = useAction(() => query.refetch());
  const contentStyle = { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom };

  if (data.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.grow, contentStyle]}>
        <QueryState query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      </ScrollView>
    );
  }
  return (
    <Entrance style={styles.fill}>
      <ResultList
        data={data}
        contentContainerStyle={contentStyle}
        keyExtractor={getItemKey}
        ItemSeparatorComponent={Separator}
        refreshing={isRefreshing}
        onRefresh={refresh}
        {...listProps}
      />
    </Entrance>
  );
}

function getItemKey(item) {
  return item.id;
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  separator: { height: SPACING.md },
});
