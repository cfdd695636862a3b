import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useLinks } from '../../hooks/useLinks';
import { SERVER_URL } from '../../services/config';
import AppText from '../AppText';
import Button from '../Button';
import Touchable from '../Touchable';

/** The submit button of the Join `form`, with the link to the rules that joining accepts. */
export default function JoinFooter({ form, submitLabel = 'Join', disabled = false }) {
  const { openInAppBrowser } = useLinks();
  return (
    <>
      <Button label={submitLabel} busy={form.isSaving} disabled={disabled} onPress={form.submit} />
      <Touchable role="link" style={styles.rules} onPress={() => openInAppBrowser(`${SERVER_URL}/rules`)}>
        <AppText variant="caption" color="muted" centered>
          By joining, you accept the{' '}
          <AppText variant="caption" weight="semibold" color="primary" style={styles.link}>
            community rules
          </AppText>
          .
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  rules: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.lg,
    marginHorizontal: -SPACING.md,
  },
  link: { textDecorationLine: 'underline' },
});
