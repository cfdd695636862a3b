import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import Button from './Button';
import IconDisc from './IconDisc';

/** `action` holds the props of its one Button. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={96} />
      <AppText role="heading" aria-level={2} variant="title" centered style={styles.spaced}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="muted" centered>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.spaced} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 40,
  },
  spaced: { minWidth: 160, marginTop: SPACING.md },
});
