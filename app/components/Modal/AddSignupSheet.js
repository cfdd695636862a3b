import { isFull } from '@bunkside/rules/activityStates.js';
import { signupSchema } from '@bunkside/rules/signups.js';
import { useState } from 'react';
import { useAppForm } from '../../hooks/useAppForm';
import { signupApi } from '../../services/api/signupApi';
import { generateRandomId } from '../../services/randomId';
import { showToast } from '../../services/toast';
import Notice from '../Notice';
import SignupFields from '../signups/SignupFields';
import { describeOverbooking } from '../signups/signupTexts';
import FormSheet from './FormSheet';

export default function AddSignupSheet({ activity, onClose }) {
  const [addSignup] = signupApi.useAddSignupMutation();
  const [clientId] = useState(() => generateRandomId());
  const form = useAppForm({
    schema: signupSchema,
    context: { currency: activity.currency },
    defaultValues: { name: '', email: '', paid: false, amountPaid: '', note: '' },
    async onSubmit(values) {
      const { name, overCapacity } = await addSignup({
        ...values,
        activityId: activity.id,
        clientId,
      }).unwrap();
      showToast(overCapacity ? `${name} added, over capacity` : `${name} added`);
      onClose();
    },
  });

  return (
    <FormSheet
      visible
      title="Add an entry"
      submitLabel={isFull(activity) ? 'Add anyway' : 'Add'}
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
      <SignupFields form={form} activity={activity} />
    </FormSheet>
  );
}
