import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import AppText from './AppText';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Row from './Row';
import Touchable from './Touchable';

/**
 * An info or settings row: an `icon` disc or a `leading` element, then `label` over `title` over `subtitle`.
 * With `onPress` it ends in `actionIcon`. `trailing` sits outside the pressable area, so it may hold buttons.
 */
export default function ListRow({
  icon,
  tone = 'primary',
  leading,
  label,
  title,
  subtitle,
  trailing,
  actionIcon = 'chevron-right',
  ...bodyProps
}) {
  const Body = bodyProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Body style={styles.body} {...bodyProps}>
        {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
        <View style={styles.texts}>
          {Boolean(label) && (
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          )}
          <AppText weight="medium" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {bodyProps.onPress && !trailing && actionIcon && <Icon name={actionIcon} color="muted" />}
      </Body>
      {trailing && <Row style={styles.trailing}>{trailing}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
  },
  texts: { flex: 1 },
  trailing: { paddingRight: SPACING.lg },
});
