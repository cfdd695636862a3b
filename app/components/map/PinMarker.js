import { View } from 'react-native';
import { RADIUS, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { PIN_STYLES } from '../../constants/map';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** Shows the icon of a lone pin, or the count of a cluster. A star marks a staff pick among `pins`. */
export default function PinMarker({ pins, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCluster = pins.length > 1;
  const { label, icon, tone } = PIN_STYLES[pins[0].category];
  const hasMeetingPoint = isCluster && pins.some((pin) => pin.category === 'activity');

  return (
    <Touchable
      aria-label={isCluster ? `${pins.length} places` : `${pins[0].name}, ${label}`}
      onPress={onPress}
      style={styles.touchArea}
    >
      {isCluster ? (
        <View style={[styles.disc, styles.cluster]}>
          <AppText variant="caption" weight="bold" color="primary" allowFontScaling={false}>
            {pins.length}
          </AppText>
        </View>
      ) : (
        <View style={[styles.disc, { backgroundColor: colors[tone] }]}>
          <Icon name={icon} size={18} color="card" />
        </View>
      )}
      {pins.some((pin) => pin.staffPick) && (
        <View style={[styles.badge, styles.pickBadge]}>
          <Icon name="star" size={12} color="onPrimary" />
        </View>
      )}
      {hasMeetingPoint && (
        <View style={[styles.badge, styles.meetingBadge]}>
          <Icon name={PIN_STYLES.activity.icon} size={12} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const CENTRED_DISC = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full };

const useStyles = createThemedStyles((colors) => ({
  touchArea: { ...CENTRED_DISC, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  disc: {
    ...CENTRED_DISC,
    width: 36,
    height: 36,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  cluster: { borderColor: colors.primary, backgroundColor: colors.card },
  badge: {
    ...CENTRED_DISC,
    position: 'absolute',
    top: 0,
    width: 18,
    height: 18,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  pickBadge: { right: 0 },
  meetingBadge: { left: 0 },
}));
