import { REPORT_REASON_LABELS } from '@bunkside/rules/safety.js';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import AppText from '../AppText';
import FieldFrame from '../form/FieldFrame';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function ReasonField({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        {Object.entries(REPORT_REASON_LABELS).map(([reason, reasonLabel]) => {
          const isSelected = field.value === reason;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(reason)}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={isSelected ? 'primary' : 'muted'}
              />
              <AppText weight={isSelected ? 'semibold' : 'regular'} style={styles.label}>
                {reasonLabel}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.sm,
  },
  label: { flex: 1 },
});
