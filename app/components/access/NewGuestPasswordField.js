import { MAX_GUEST_PASSWORD_LENGTH, MIN_GUEST_PASSWORD_LENGTH } from '@bunkside/rules/guestPassword.js';
import TextField from '../form/TextField';

const HINT =
  `${MIN_GUEST_PASSWORD_LENGTH} to ${MAX_GUEST_PASSWORD_LENGTH} characters; capitals count. ` +
  'Note it down to give out at check-in, as we can’t show it again.';

/** The form field `password`, in which the owner chooses the guest password. */
export default function NewGuestPasswordField({ form, label, ...inputProps }) {
  return (
    <TextField
      form={form}
      name="password"
      label={label}
      hint={HINT}
      type="verbatim"
      icon="key-outline"
      autoComplete="off"
      {...inputProps}
    />
  );
}
