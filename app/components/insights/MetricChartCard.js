import { formatDate } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import IconButton from '../IconButton';
import Row from '../Row';
import DailyBarChart from './DailyBarChart';

function describePeak(points) {
  const peak = points.reduce((highest, point) => (point.count >= highest.count ? point : highest));
  if (peak.count === 0) return `None in the last ${points.length} days`;
  return `Best day: ${peak.count} on ${formatDate(peak.date)}`;
}

/** Shows the daily counts of `metric` as a chart, or as a list of exact values. */
export default function MetricChartCard({ metric, days }) {
  const styles = useStyles();
  const [isListShown, setIsListShown] = useState(false);
  const points = days.map((day) => ({ date: day.date, count: day[metric.key] }));
  const peakDescription = describePeak(points);

  return (
    <Card>
      <Row>
        <View style={styles.fill}>
          <AppText role="heading" aria-level={2} variant="cardTitle">
            {metric.label}
          </AppText>
          <AppText variant="caption" color="muted">
            {metric.description}
          </AppText>
        </View>
        <IconButton
          icon={isListShown ? 'chart-bar' : 'format-list-bulleted'}
          label={isListShown ? 'Show as a chart' : 'Show as a list'}
          onPress={() => setIsListShown(!isListShown)}
        />
      </Row>
      {isListShown ? (
        <DailyCountList points={points} />
      ) : (
        <DailyBarChart
          points={points}
          tone={metric.tone}
          label={`${metric.label} by day. ${peakDescription}`}
        />
      )}
      <Badge label={peakDescription} tone={metric.tone} style={styles.peak} />
    </Card>
  );
}

function DailyCountList({ points }) {
  const styles = useStyles();
  const newestFirst = [...points].reverse();
  return (
    <View role="list">
      {newestFirst.map(({ date, count }) => (
        <Row key={date} accessible role="listitem" style={styles.listRow}>
          <AppText variant="small" style={styles.fill}>
            {formatDate(date)}
          </AppText>
          <AppText variant="small" weight="bold">
            {count}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  peak: { alignSelf: 'center' },
  listRow: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.divider },
}));
