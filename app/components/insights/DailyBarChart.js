import { formatDate } from '@bunkside/rules/time.js';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 28;
const MAX_LABELLED_BAR_COUNT = 7;

/** Returns the smallest round number that is at least `maxCount` and whose half is an integer. */
function getAxisMaximum(maxCount) {
  const step = maxCount > 20 ? 10 : 2;
  return Math.max(step, Math.ceil(maxCount / step) * step);
}

/** Draws one bar per `{ date, count }` of `points`. Screen readers get it as one image, named by `label`. */
export default function DailyBarChart({ points, tone, label }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const axisMaximum = getAxisMaximum(Math.max(...points.map(({ count }) => count)));
  const getHeight = (count) => (count / axisMaximum) * PLOT_HEIGHT;
  const hasBarLabels = points.length <= MAX_LABELLED_BAR_COUNT;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.plot}>
        {[0, axisMaximum / 2, axisMaximum].map((tick) => (
          <View key={tick} style={[styles.gridLine, { bottom: getHeight(tick) }]}>
            <ChartLabel>{tick}</ChartLabel>
          </View>
        ))}
        {points.map(({ date, count }) => (
          <View key={date} style={styles.column}>
            {hasBarLabels && count > 0 && (
              <ChartLabel weight="bold" color="text" style={[styles.barLabel, { bottom: getHeight(count) }]}>
                {count}
              </ChartLabel>
            )}
            <View style={[styles.bar, { height: getHeight(count), backgroundColor: colors[tone] }]} />
          </View>
        ))}
      </View>
      <View style={styles.dateAxis}>
        {hasBarLabels
          ? points.map(({ date }) => (
              <View key={date} style={styles.column}>
                <ChartLabel>{formatDate(date, 'ccc')}</ChartLabel>
              </View>
            ))
          : [points[0], points[Math.floor(points.length / 2)], points.at(-1)].map(({ date }) => (
              <ChartLabel key={date}>{formatDate(date, 'd LLL')}</ChartLabel>
            ))}
      </View>
    </View>
  );
}

// The plot has a fixed size, so its labels do not scale. The day-by-day list does.
function ChartLabel(textProps) {
  return <AppText variant="tiny" color="muted" allowFontScaling={false} {...textProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.xs, paddingTop: SPACING.lg },
  plot: { flexDirection: 'row', alignItems: 'flex-end', height: PLOT_HEIGHT, paddingLeft: AXIS_WIDTH },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '62%', borderTopLeftRadius: RADIUS.sm, borderTopRightRadius: RADIUS.sm },
  barLabel: { position: 'absolute', paddingHorizontal: 2, backgroundColor: colors.card },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
}));
