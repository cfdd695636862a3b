import { guestPasswordChangeSchema } from '@bunkside/rules/guestPassword.js';
import { useAppForm } from '../../hooks/useAppForm';
import { accessApi } from '../../services/api/accessApi';
import { showToast } from '../../services/toast';
import NewGuestPasswordField from '../access/NewGuestPasswordField';
import ToggleField from '../form/ToggleField';
import Notice from '../Notice';
import FormSheet from './FormSheet';

export default function GuestPasswordSheet({ hostelId, onClose }) {
  const [changeGuestPassword] = accessApi.useChangeGuestPasswordMutation();
  const form = useAppForm({
    schema: guestPasswordChangeSchema,
    defaultValues: { password: '', signOutGuests: false },
    async onSubmit(values) {
      await changeGuestPassword({ hostelId, ...values }).unwrap();
      showToast('Password changed. Print a new poster.');
      onClose();
    },
  });

  return (
    <FormSheet visible title="Guest password" form={form} submitLabel="Change password" onClose={onClose}>
      <NewGuestPasswordField form={form} label="New guest password" />
      <ToggleField
        form={form}
        name="signOutGuests"
        label="Sign all guests out"
        hint="They get their profile and sign-ups back with the new password. Otherwise, current guests stay in."
      />
      <Notice icon="qrcode" message="The QR code changes too, so you’ll need a new poster." />
    </FormSheet>
  );
}
