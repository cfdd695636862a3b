import { RESET_LINK_LIFETIME_MINUTES, resetRequestSchema } from '@bunkside/rules/staffAccounts.js';
import { useState } from 'react';
import { useAppForm } from '../../hooks/useAppForm';
import { accountApi } from '../../services/api/accountApi';
import AppText from '../AppText';
import Button from '../Button';
import { getSubmitKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import Notice from '../Notice';
import Sheet from './Sheet';

export default function ResetRequestSheet({ initialEmail = '', onClose }) {
  const [requestReset] = accountApi.useRequestPasswordResetMutation();
  const [submittedEmail, setSubmittedEmail] = useState(null);
  const form = useAppForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestReset({ email }).unwrap();
      setSubmittedEmail(email);
    },
  });

  if (submittedEmail) {
    return (
      <Sheet
        visible
        title="Check your email"
        footer={<Button label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        <Notice
          tone="primary"
          icon="email-fast-outline"
          title={submittedEmail}
          message={`If this address has an account, a link is on its way. It works for ${RESET_LINK_LIFETIME_MINUTES} minutes.`}
        />
        <AppText variant="small" color="muted">
          Nothing there? Check the spelling above, and your spam folder.
        </AppText>
      </Sheet>
    );
  }
  const sendButton = <Button label="Email me a link" busy={form.isSaving} onPress={form.submit} />;
  return (
    <Sheet visible title="Reset your password" footer={sendButton} onClose={onClose}>
      <AppText>We’ll email you a link to choose a new one.</AppText>
      <TextField form={form} name="email" label="Email" type="email" {...getSubmitKeyProps(form)} />
    </Sheet>
  );
}
