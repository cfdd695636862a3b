import { isOnBoard } from '@bunkside/rules/activityStates.js';
import { isZeroAmount } from '@bunkside/rules/money.js';
import { signupSchema } from '@bunkside/rules/signups.js';
import { useAppForm } from '../../hooks/useAppForm';
import { signupApi } from '../../services/api/signupApi';
import ConfirmationRow from '../signups/ConfirmationRow';
import RemoveSignupButton from '../signups/RemoveSignupButton';
import SignupFields from '../signups/SignupFields';
import { getSignerName } from '../signups/signupTexts';
import FormSheet from './FormSheet';

function getFormValues(signup) {
  const { email, paid, amountPaid, note } = signup;
  return {
    name: getSignerName(signup),
    email: email ?? '',
    paid,
    amountPaid: paid || !isZeroAmount(amountPaid) ? amountPaid : '',
    note: note ?? '',
  };
}

export default function EditSignupSheet({ signup, activity, now, onClose }) {
  const [updateSignup] = signupApi.useUpdateSignupMutation();
  const form = useAppForm({
    schema: signupSchema,
    context: { currency: activity.currency },
    defaultValues: getFormValues(signup),
    onSubmit: saveChanges,
  });
  const { dirtyFields } = form.formState;

  async function saveChanges(values) {
    const changes = form.pickDirtyValues(values);
    await updateSignup({ id: signup.id, activityId: activity.id, changes }).unwrap();
    onClose();
  }

  return (
    <FormSheet visible title="Edit entry" form={form} onClose={onClose}>
      <SignupFields form={form} activity={activity} />
      {signup.email !== null && isOnBoard(activity, now) && (
        <ConfirmationRow signup={signup} now={now} isEmailEdited={Boolean(dirtyFields.email)} />
      )}
      <RemoveSignupButton signup={signup} currency={activity.currency} onRemoved={onClose} />
    </FormSheet>
  );
}
