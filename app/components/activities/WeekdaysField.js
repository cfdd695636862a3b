import { useController } from 'react-hook-form';
import Chip from '../Chip';
import FieldFrame from '../form/FieldFrame';
import Row from '../Row';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const WEEKDAY_LABELS = { 1: 'Mon', 2: 'Tue', 3: 'Wed', 4: 'Thu', 5: 'Fri', 6: 'Sat', 7: 'Sun' };

/** The value is a list of ISO weekdays. */
export default function WeekdaysField({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedWeekdays = field.value;
  const isEveryDay = selectedWeekdays.length === WEEKDAYS.length;

  function toggleWeekday(weekday) {
    const otherWeekdays = selectedWeekdays.filter((selected) => selected !== weekday);
    field.onChange(selectedWeekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row wrap gap="xs">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            variant="choice"
            label={WEEKDAY_LABELS[weekday]}
            selected={selectedWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
        <Chip
          variant="choice"
          label="Every day"
          selected={isEveryDay}
          onPress={() => field.onChange(isEveryDay ? [] : WEEKDAYS)}
        />
      </Row>
    </FieldFrame>
  );
}
