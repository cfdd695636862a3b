import { getMaxDepartureDate } from '@bunkside/rules/stays.js';
import { getDatePart, MINUTE_MS } from '@bunkside/rules/time.js';
import { useDeviceTime } from '../../hooks/useDeviceTime';
import { getSubmitKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import DepartureField from './DepartureField';

function getDeviceDate(timeMs) {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return getDatePart(new Date(timeMs - offsetMs).toISOString());
}

/** The fields of the Join form that the password and the QR code share. `form` comes from useJoinForm. */
export default function GuestDetailsFields({ form, disabled = false }) {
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
    </>
  );
}
