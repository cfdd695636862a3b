import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_OVERLAP, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout';
import AppText from './AppText';
import BackButton from './BackButton';
import Gradient from './Gradient';
import IconButton from './IconButton';
import OfflineBanner from './OfflineBanner';
import Row from './Row';

/** `actions` lists the `{ icon, label, onPress }` of the discs on the right; falsy items are skipped. */
export default function Header({
  title,
  subtitle,
  actions = [],
  isTab = false,
  hideBack = false,
  isOverlapped = false,
  backdrop,
  extraHeight = 0,
  updatedAt,
}) {
  const insets = useSafeAreaInsets();
  const verticalPadding = isTab ? SPACING.xl : SPACING.lg;
  const padding = {
    paddingTop: insets.top + verticalPadding,
    paddingBottom: verticalPadding + extraHeight + (isOverlapped ? HEADER_OVERLAP : 0),
  };
  return (
    <Gradient style={[styles.header, padding]}>
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <Row style={styles.titleRow}>
        {!isTab && !hideBack && <BackButton style={styles.back} />}
        <View style={styles.titles}>
          {Boolean(title) && (
            <AppText
              role="heading"
              variant={isTab ? 'tabTitle' : 'title'}
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText variant="small" color="onHeader" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} variant="header" {...action} />
        ))}
      </Row>
      <OfflineBanner updatedAt={updatedAt} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
  titleRow: { minHeight: TOUCH_TARGET_SIZE },
  back: { marginRight: SPACING.xs },
  titles: { flex: 1 },
});
