import { memo } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Row from '../Row';

function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="caption" weight="bold" color="primary">
        New messages
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

export default memo(UnreadDivider);

const useStyles = createThemedStyles((colors) => ({
  divider: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.primary },
}));
