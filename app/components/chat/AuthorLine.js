import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Badge from '../Badge';
import Row from '../Row';

export default function AuthorLine({ message }) {
  return (
    <Row style={styles.line}>
      <AppText variant="caption" weight="semibold" color="muted" numberOfLines={1} style={styles.name}>
        {message.authorName}
      </AppText>
      {message.authorRole === 'staff' && <Badge label="Staff" icon="check-decagram" style={styles.badge} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', marginBottom: SPACING.xs, paddingLeft: SPACING.xs },
  name: { flexShrink: 1 },
  badge: { paddingHorizontal: 6, paddingVertical: 1 },
});
