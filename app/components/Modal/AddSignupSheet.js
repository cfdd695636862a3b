import { isFull } from '@bunkside/rules/activityStates.js';
import { findDuplicates } from '@bunkside/rules/duplicateSignups.js';
import { signupSchema } from '@bunkside/rules/signups.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppForm } from '../../hooks/useAppForm';
import { useGiveSeat } from '../../hooks/useGiveSeat';
import { signupApi } from '../../services/api/signupApi';
import { confirmAction, confirmDiscard } from '../../services/confirm';
import { generateRandomId } from '../../services/randomId';
import { showToast } from '../../services/toast';
import Notice from '../Notice';
import DuplicateNotice from '../signups/DuplicateNotice';
import SignupFields from '../signups/SignupFields';
import { describeDuplicate, describeOverbooking } from '../signups/signupTexts';
import FormSheet from './FormSheet';

const MAX_DUPLICATE_NOTICES = 3;

function confirmNamesake(duplicate) {
  return confirmAction({
    title: describeDuplicate(duplicate).title,
    message: 'Add this entry only if it’s for someone else. It takes a seat of its own.',
    confirmLabel: 'Add as someone else',
    cancelLabel: 'Go back',
  });
}

/** `onEdit` receives an existing sign-up that staff open instead of adding a duplicate. */
export default function AddSignupSheet({ list, initialValues, now, onEdit, onClose }) {
  const { activity, signups, waitlist } = list;
  const existingRecords = [...signups, ...waitlist.map((entry) => ({ ...entry, isWaiting: true }))];
  const giveSeat = useGiveSeat(activity);
  const [addSignup] = signupApi.useAddSignupMutation();
  const [clientId] = useState(() => generateRandomId());
  const form = useAppForm({
    schema: signupSchema,
    context: { currency: activity.currency },
    defaultValues: { name: '', email: '', paid: false, amountPaid: '', note: '', ...initialValues },
    async onSubmit(values) {
      const [duplicate] = findDuplicates(existingRecords, values);
      if (duplicate && !(await confirmNamesake(duplicate))) return;
      const { name, overCapacity } = await addSignup({
        ...values,
        activityId: activity.id,
        clientId,
      }).unwrap();
      showToast(overCapacity ? `${name} added, over capacity` : `${name} added`);
      onClose();
    },
  });
  const [name, email] = useWatch({ control: form.control, name: ['name', 'email'] });
  const duplicates = findDuplicates(existingRecords, { name, email }).slice(0, MAX_DUPLICATE_NOTICES);
  const hasDuplicates = duplicates.length > 0;

  async function selectDuplicate(duplicate) {
    const { paid, note } = form.getValues();
    const hasNewEmail = email !== '' && email.trim().toLowerCase() !== duplicate.email;
    const hasUnsavedDetails = paid || note !== '' || hasNewEmail;
    if (hasUnsavedDetails && !(await confirmDiscard())) return;

    if (duplicate.isWaiting) {
      if (await giveSeat(duplicate)) onClose();
    } else {
      onClose();
      onEdit(duplicate);
    }
  }

  const duplicateNotices = duplicates.map((duplicate) => (
    <DuplicateNotice
      key={duplicate.id ?? duplicate.membershipId}
      duplicate={duplicate}
      activity={activity}
      now={now}
      onSelect={selectDuplicate}
    />
  ));

  return (
    <FormSheet
      visible
      title="Add an entry"
      submitLabel={isFull(activity) || hasDuplicates ? 'Add anyway' : 'Add'}
      submitVariant={hasDuplicates ? 'secondary' : 'primary'}
      form={form}
      onClose={onClose}
    >
      {isFull(activity) && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="This activity is full"
          message={describeOverbooking(activity)}
        />
      )}
      <SignupFields autoFocus form={form} activity={activity} notice={duplicateNotices} />
    </FormSheet>
  );
}
