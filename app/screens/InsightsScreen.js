import { INSIGHT_PERIOD_DAYS } from '@bunkside/rules/insights.js';
import { useState } from 'react';
import AppText from '../components/AppText';
import Chip from '../components/Chip';
import MetricChartCard from '../components/insights/MetricChartCard';
import { INSIGHT_METRICS } from '../components/insights/metrics';
import MetricTile from '../components/insights/MetricTile';
import TakingsCard from '../components/insights/TakingsCard';
import QueryState from '../components/QueryState';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Section from '../components/Section';
import { useHostel } from '../hooks/useHostel';
import { insightApi } from '../services/api/insightApi';

export default function InsightsScreen() {
  const { data: hostel } = useHostel();
  const [selectedDayCount, setSelectedDayCount] = useState(INSIGHT_PERIOD_DAYS[0]);
  const [selectedMetric, setSelectedMetric] = useState(INSIGHT_METRICS[0]);
  const query = insightApi.useGetInsightsQuery(selectedDayCount);

  return (
    <Screen title="Insights" subtitle={hostel?.name} updatedAt={query.fulfilledTimeStamp}>
      <Row wrap>
        {INSIGHT_PERIOD_DAYS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`Last ${dayCount} days`}
            selected={dayCount === selectedDayCount}
            onPress={() => setSelectedDayCount(dayCount)}
          />
        ))}
      </Row>
      <QueryState query={query}>
        {({ days, totals, takings }) => (
          <>
            <Row wrap gap="md">
              {INSIGHT_METRICS.map((metric) => (
                <MetricTile
                  key={metric.key}
                  metric={metric}
                  total={totals[metric.key]}
                  selected={metric === selectedMetric}
                  onPress={() => setSelectedMetric(metric)}
                />
              ))}
            </Row>
            <MetricChartCard metric={selectedMetric} days={days} />
            <Section title="Activity takings">
              <TakingsCard takings={takings} />
            </Section>
            <AppText variant="caption" color="muted" centered>
              Counts only, never names. Days follow hostel time.
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
