import { reportSchema } from '@bunkside/rules/safety.js';
import { useAppForm } from '../../hooks/useAppForm';
import { safetyApi } from '../../services/api/safetyApi';
import { showToast } from '../../services/toast';
import TextField from '../form/TextField';
import Notice from '../Notice';
import ReasonField from '../safety/ReasonField';
import FormSheet from './FormSheet';

/** Reports a message (`messageId`) or a profile (`guestId`) to staff. For guests only. It is open while mounted. */
export default function ReportSheet({ messageId, guestId, onClose }) {
  const [createReport] = safetyApi.useCreateReportMutation();
  const form = useAppForm({
    schema: reportSchema,
    defaultValues: { messageId, guestId, reason: null, note: '' },
    async onSubmit(report) {
      await createReport(report).unwrap();
      showToast('Thank you. Staff have your report.');
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      form={form}
      title={messageId ? 'Report message' : 'Report profile'}
      submitLabel="Send report"
      onClose={onClose}
    >
      <Notice
        icon="shield-lock-outline"
        message="If anyone is in danger, go to reception now. The person you report never finds out it was you."
      />
      <ReasonField form={form} name="reason" label="What’s wrong?" />
      <TextField form={form} name="note" label="Anything to add? (optional)" multiline />
    </FormSheet>
  );
}
