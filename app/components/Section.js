import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import Row from './Row';

/** A titled group. `action` is an element at the right of the title. */
export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <Row>
        <AppText role="heading" aria-level={2} weight="semibold" color="muted" style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.xs },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
