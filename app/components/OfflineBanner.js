import { formatElapsedTime } from '@bunkside/rules/time.js';
import { RADIUS, SPACING } from '../constants/layout';
import { useDeviceTime } from '../hooks/useDeviceTime';
import { useHostel } from '../hooks/useHostel';
import { useIsOffline } from '../hooks/useIsOffline';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** `updatedAt` is the `fulfilledTimeStamp` of the screen's query, and defaults to the hostel's. */
export default function OfflineBanner(props) {
  return useIsOffline() ? <VisibleBanner {...props} /> : null;
}

function VisibleBanner({ updatedAt }) {
  const styles = useStyles();
  const deviceTimeMs = useDeviceTime();
  const { fulfilledTimeStamp } = useHostel();
  const updatedAtMs = updatedAt ?? fulfilledTimeStamp;
  const detail = updatedAtMs
    ? `last updated ${formatElapsedTime(deviceTimeMs - updatedAtMs)}`
    : 'check your connection';
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="warning" />
      <AppText
        variant="caption"
        weight="semibold"
        color="warning"
        style={styles.text}
      >{`Offline — ${detail}`}</AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1 },
}));
