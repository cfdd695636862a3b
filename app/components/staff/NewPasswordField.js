import { MIN_STAFF_PASSWORD_LENGTH } from '@bunkside/rules/staffAccounts.js';
import TextField from '../form/TextField';

export default function NewPasswordField({ label = 'New password', ...fieldProps }) {
  return (
    <TextField
      name="password"
      label={label}
      type="password"
      autoComplete="new-password"
      hint={`At least ${MIN_STAFF_PASSWORD_LENGTH} characters`}
      {...fieldProps}
    />
  );
}
