import { accountDeletionSchema } from '@bunkside/rules/staffAccounts.js';
import { useAppForm } from '../../hooks/useAppForm';
import { useSessionMutation } from '../../hooks/useSessionMutation';
import { meApi } from '../../services/api/meApi';
import { showToast } from '../../services/toast';
import Notice from '../Notice';
import CurrentPasswordField from '../staff/CurrentPasswordField';
import FormSheet from './FormSheet';

export default function DeleteAccountSheet({ onClose }) {
  const deleteAccount = useSessionMutation(meApi.endpoints.deleteMyData);
  const form = useAppForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await deleteAccount(values);
      showToast('Your account has been deleted');
    },
  });
  return (
    <FormSheet
      visible
      title="Delete your account?"
      form={form}
      submitLabel="Delete for good"
      submitVariant="danger"
      onClose={onClose}
    >
      <Notice
        tone="danger"
        icon="alert-outline"
        title="This can’t be undone"
        message="Your name, email and photo are erased. Activities and places you added stay with the hostel, and your chat messages stay without your name."
      />
      <CurrentPasswordField form={form} />
    </FormSheet>
  );
}
