import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

/** A "2 / 5" pill over a photo. `index` starts at 0. */
export default function PhotoCounter({ index, count }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.pill}>
      <Icon name="image-multiple-outline" size={16} color="onPhoto" />
      <AppText variant="caption" weight="semibold" color="onPhoto">
        {`${index + 1} / ${count}`}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.photoOverlay,
  },
}));
