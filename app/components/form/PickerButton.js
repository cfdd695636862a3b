import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

/** Looks like a field, and opens a picker when pressed. */
export default function PickerButton({
  label,
  hint,
  error,
  icon,
  valueLabel,
  placeholder = 'Choose',
  disabled,
  onPress,
}) {
  const text = valueLabel ?? placeholder;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}: ${text}`} disabled={disabled} onPress={onPress} style={styles.button}>
        <InputBox icon={icon} isInvalid={Boolean(error)}>
          <AppText color={valueLabel ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
            {text}
          </AppText>
          <Icon name="chevron-down" color="muted" style={styles.chevron} />
        </InputBox>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.lg },
  value: { flex: 1, marginVertical: SPACING.sm },
  chevron: { marginRight: SPACING.sm },
});
