import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { confirmDiscard } from '../../services/confirm';
import Button from '../Button';
import Sheet from './Sheet';

/** A Sheet for a `form` from useAppForm. It adds the submit button and asks before discarding changes. */
export default function FormSheet({ form, submitLabel = 'Save', submitVariant, onClose, ...sheetProps }) {
  useLeaveGuard(form.hasUnsavedChanges);

  async function handleClose() {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }
  const footer = (
    <Button label={submitLabel} variant={submitVariant} busy={form.isSaving} onPress={form.submit} />
  );
  return <Sheet footer={footer} onClose={handleClose} {...sheetProps} />;
}
