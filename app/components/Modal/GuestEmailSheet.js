import { guestEmailSchema } from '@bunkside/rules/signups.js';
import { useAppForm } from '../../hooks/useAppForm';
import { meApi } from '../../services/api/meApi';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import TextField from '../form/TextField';
import FormSheet from './FormSheet';

export default function GuestEmailSheet({ onClose }) {
  const [updateMe] = meApi.useUpdateMeMutation();
  const form = useAppForm({
    schema: guestEmailSchema,
    defaultValues: { email: '' },
    async onSubmit(values) {
      await updateMe(values).unwrap();
      showToast('Email saved');
      onClose();
    },
  });
  return (
    <FormSheet visible title="Get updates by email" form={form} onClose={onClose}>
      <AppText>
        It’s up to you. With an email, the hostel can confirm your seat and tell you if plans change.
      </AppText>
      <TextField
        form={form}
        name="email"
        label="Email"
        type="email"
        hint="Only the hostel’s staff see it."
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
