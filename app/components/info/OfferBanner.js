import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { copyText } from '../../services/clipboard';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** Renders nothing when both `offerText` and `promoCode` are null. */
export default function OfferBanner({ offerText, promoCode }) {
  const styles = useStyles();
  if (!offerText && !promoCode) return null;

  const content = (
    <>
      <Icon name="tag-heart-outline" size={22} color="warning" />
      <View style={styles.texts}>
        {Boolean(offerText) && (
          <AppText variant="small" weight="medium">
            {offerText}
          </AppText>
        )}
        {Boolean(promoCode) && (
          <AppText variant="small" weight="bold" color="warning">{`Code ${promoCode}`}</AppText>
        )}
      </View>
    </>
  );
  if (!promoCode) return <View style={styles.banner}>{content}</View>;
  return (
    <Touchable
      aria-label={[offerText, `Copy promo code ${promoCode}`].filter(Boolean).join('. ')}
      onPress={() => copyText(promoCode, 'Promo code copied')}
      style={styles.banner}
    >
      {content}
      <Icon name="content-copy" color="warning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.warningTint,
  },
  texts: { flex: 1 },
}));
