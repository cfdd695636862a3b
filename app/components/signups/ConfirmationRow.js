import { formatDayAndTime } from '@bunkside/rules/time.js';
import { StyleSheet, View } from 'react-native';
import { useSendConfirmations } from '../../hooks/useSendConfirmations';
import AppText from '../AppText';
import Button from '../Button';
import Row from '../Row';

function describeConfirmation({ confirmationError, confirmationSentAt }, now) {
  if (confirmationError) return confirmationError;
  return confirmationSentAt ? `Sent · ${formatDayAndTime(confirmationSentAt, now)}` : 'Not sent yet';
}

/** Sends or resends one confirmation. It goes to the saved address, so `isEmailEdited` disables it. */
export default function ConfirmationRow({ signup, now, isEmailEdited }) {
  const [sendConfirmations, isSending] = useSendConfirmations(signup.activityId);
  const resend = signup.confirmationSentAt !== null;
  return (
    <Row>
      <View style={styles.texts}>
        <AppText weight="medium">Confirmation</AppText>
        <AppText variant="caption" color="muted">
          {isEmailEdited ? 'Save the new email first' : describeConfirmation(signup, now)}
        </AppText>
      </View>
      <Button
        compact
        label={resend ? 'Resend' : 'Send'}
        variant="secondary"
        busy={isSending}
        disabled={isEmailEdited}
        onPress={() => sendConfirmations({ signupId: signup.id, resend })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
