import { getMaxDepartureDate } from '@bunkside/rules/stays.js';
import { getDatePart, MINUTE_MS } from '@bunkside/rules/time.js';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useDeviceTime } from '../../hooks/useDeviceTime';
import { useLinks } from '../../hooks/useLinks';
import { SERVER_URL } from '../../services/config';
import AppText from '../AppText';
import Button from '../Button';
import { getSubmitKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import Touchable from '../Touchable';
import DepartureField from './DepartureField';

function getDeviceDate(timeMs) {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return getDatePart(new Date(timeMs - offsetMs).toISOString());
}

/** The part of the Join form that the password and the QR code share. `form` comes from useJoinForm. */
export default function GuestDetailsForm({ form, submitLabel = 'Join', disabled = false }) {
  const { openInAppBrowser } = useLinks();
  // The hostel's time zone is not public. The server checks the date again in that zone.
  const today = getDeviceDate(useDeviceTime());
  const submitProps = disabled ? {} : getSubmitKeyProps(form);

  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        placeholder="What other guests will see"
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        {...submitProps}
      />
      <DepartureField
        form={form}
        label="When do you leave? (optional)"
        minDate={today}
        maxDate={getMaxDepartureDate(today)}
        clearable
      />
      <TextField
        form={form}
        name="email"
        label="Email (optional)"
        hint="For activity confirmations. Only staff see it."
        type="email"
        {...submitProps}
      />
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
  rules: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', marginVertical: -SPACING.sm },
  link: { textDecorationLine: 'underline' },
});
