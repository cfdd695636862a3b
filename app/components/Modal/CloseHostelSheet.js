import { hostelClosureSchema } from '@bunkside/rules/hostelClosure.js';
import { useAppForm } from '../../hooks/useAppForm';
import { useSessionMutation } from '../../hooks/useSessionMutation';
import { staffApi } from '../../services/api/staffApi';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import TextField from '../form/TextField';
import Notice from '../Notice';
import FormSheet from './FormSheet';

export default function CloseHostelSheet({ hostel, onClose }) {
  const closeHostel = useSessionMutation(staffApi.endpoints.closeHostel);
  const form = useAppForm({
    schema: hostelClosureSchema,
    context: { hostelName: hostel.name },
    defaultValues: { confirmation: '' },
    async onSubmit({ confirmation }) {
      await closeHostel({ hostelId: hostel.id, confirmation });
      showToast(`${hostel.name} has been closed`);
    },
  });
  return (
    <FormSheet
      visible
      title="Close the hostel?"
      form={form}
      submitLabel="Close and erase everything"
      submitVariant="danger"
      onClose={onClose}
    >
      <Notice
        tone="danger"
        icon="alert-outline"
        title="This erases all its data, for good"
        message="Guests, chat, activities, payment records, places and photos all go. Guests and staff lose access straight away."
      />
      <AppText>
        To confirm, type <AppText weight="bold">{hostel.name}</AppText>
      </AppText>
      <TextField
        form={form}
        name="confirmation"
        label="Hostel name"
        type="verbatim"
        icon="home-outline"
        autoComplete="off"
      />
    </FormSheet>
  );
}
