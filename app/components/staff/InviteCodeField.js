import { getSubmitKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';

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
