import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Row from '../Row';
import { formatDayAndMonth, formatDayName } from './activityLabels';

function DayHeading({ date, now }) {
  return (
    <Row accessible role="heading" aria-level={2} wrap style={styles.heading}>
      <AppText variant="cardTitle">{formatDayName(date, now)}</AppText>
      <AppText variant="small" weight="medium" color="muted">
        {formatDayAndMonth(date, now)}
      </AppText>
    </Row>
  );
}

export default memo(DayHeading);

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
