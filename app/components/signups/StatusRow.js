import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

/** One status in the sign-up bar, with `children` at its right. */
export default function StatusRow({ icon, tone, title, hint, children }) {
  return (
    <Row style={styles.status}>
      <Icon name={icon} color={tone} size={22} />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="small" weight="bold" color={tone}>
          {title}
        </AppText>
        {Boolean(hint) && (
          <AppText variant="tiny" color="muted">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flexWrap: 'wrap', marginBottom: SPACING.xs },
  texts: { flex: 1, minWidth: 90 },
});
