import { groupReportsByTarget } from '@bunkside/rules/safety.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import GuestPreviewSheet from '../components/Modal/GuestPreviewSheet';
import QueryState from '../components/QueryState';
import ResultList from '../components/ResultList';
import ReportCard from '../components/safety/ReportCard';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { SPACING } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import { useHostelNow } from '../hooks/useHostelNow';
import { safetyApi } from '../services/api/safetyApi';

export default function ReportsScreen() {
  const query = safetyApi.useGetReportsQuery();
  const now = useHostelNow();
  const bottomInset = useBottomInset();
  const [previewedGuestId, setPreviewedGuestId] = useState(null);
  const reportCount = groupReportsByTarget(query.data ?? []).length;

  function renderReports(reports) {
    if (reports.length === 0) {
      return (
        <EmptyState
          icon="shield-check-outline"
          title="All quiet"
          message="When a guest reports something, it appears here and you get an email."
        />
      );
    }
    return (
      <ResultList
        data={groupReportsByTarget(reports)}
        keyExtractor={([firstReport]) => firstReport.id}
        contentContainerStyle={{ paddingBottom: bottomInset + SPACING.xxl }}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ReportCard reports={item} now={now} onOpenProfile={setPreviewedGuestId} />
          </View>
        )}
      />
    );
  }

  return (
    <Screen
      title="Reports"
      subtitle={reportCount > 0 && `${reportCount} to look at`}
      scrollable={false}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryState query={query} skeleton={<Skeleton style={styles.item} />}>
        {renderReports}
      </QueryState>
      <GuestPreviewSheet guestId={previewedGuestId} onClose={() => setPreviewedGuestId(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg } });
