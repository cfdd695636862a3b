import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Row from '../Row';

/** The outlined box of a field, with its leading `icon`. */
export default function InputBox({ icon, isFocused = false, isInvalid = false, children }) {
  const styles = useStyles();
  return (
    <Row style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} color={isFocused ? 'primary' : 'muted'} style={styles.icon} />}
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 52,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { alignSelf: 'flex-start', marginTop: 15 },
}));
