import TextField from '../form/TextField';
import { getSubmitKeyProps } from './returnKeyProps';

export default function InviteCodeField({ form, hint }) {
  return (
    <TextField
      form={form}
      name="inviteCode"
      label="Invite code"
      hint={hint}
      type="verbatim"
      icon="ticket-confirmation-outline"
      autoCapitalize="characters"
      autoComplete="off"
      {...getSubmitKeyProps(form)}
    />
  );
}
