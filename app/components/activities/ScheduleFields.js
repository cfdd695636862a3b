import { joinSchedule } from '@bunkside/rules/activityForm.js';
import { DEFAULT_DURATION_MS } from '@bunkside/rules/activitySchedule.js';
import { addDays, getDatePart, getTimePart, HOUR_MS } from '@bunkside/rules/time.js';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useConstantDuration } from '../../hooks/useConstantDuration';
import { useHostelNow } from '../../hooks/useHostelNow';
import AppText from '../AppText';
import Button from '../Button';
import DateTimeField from '../form/DateTimeField';
import Notice from '../Notice';
import Row from '../Row';
import { isDeviceInOtherZone } from './activityLabels';

function describeImpliedEnd(values) {
  if (!values.endTime) return `Lasts ${DEFAULT_DURATION_MS / HOUR_MS} hours`;
  const { endAt } = joinSchedule(values);
  return endAt && getDatePart(endAt) !== values.startDate ? 'Ends the next day' : 'Ends the same day';
}

export default function ScheduleFields({ form }) {
  const now = useHostelNow();
  const today = getDatePart(now);
  const [startDate, startTime, endDate, endTime] = useWatch({
    control: form.control,
    name: ['startDate', 'startTime', 'endDate', 'endTime'],
  });
  useConstantDuration(form);

  function addEndDate() {
    form.setValue('endDate', addDays(startDate ?? today, 1), { shouldDirty: true });
  }

  return (
    <>
      <DateTimeField form={form} name="startDate" label="Date" minDate={today} />
      <Row gap="md" style={styles.times}>
        <DateTimeField form={form} name="startTime" label="Start time" mode="time" style={styles.fill} />
        <DateTimeField
          form={form}
          name="endTime"
          label="End time"
          mode="time"
          placeholder="Optional"
          style={styles.fill}
        />
      </Row>
      {endDate ? (
        <DateTimeField form={form} name="endDate" label="End date" minDate={startDate ?? today} clearable />
      ) : (
        <Row style={styles.impliedEnd}>
          <AppText variant="caption" color="muted" style={styles.fill}>
            {describeImpliedEnd({ startDate, startTime, endTime })}
          </AppText>
          <Button
            compact
            label="Add end date"
            variant="text"
            style={styles.endDateButton}
            onPress={addEndDate}
          />
        </Row>
      )}
      {isDeviceInOtherZone(now) && (
        <Notice icon="earth" message={`Enter times in hostel time. It’s ${getTimePart(now)} there now.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  times: { alignItems: 'flex-start' },
  impliedEnd: { marginVertical: -SPACING.sm },
  endDateButton: { paddingHorizontal: 0 },
});
