import { passwordChangeSchema } from '@bunkside/rules/staffAccounts.js';
import { useAppForm } from '../../hooks/useAppForm';
import { useSessionMutation } from '../../hooks/useSessionMutation';
import { accountApi } from '../../services/api/accountApi';
import { showToast } from '../../services/toast';
import { getNextKeyProps, getSubmitKeyProps } from '../form/returnKeyProps';
import Notice from '../Notice';
import CurrentPasswordField from '../staff/CurrentPasswordField';
import NewPasswordField from '../staff/NewPasswordField';
import FormSheet from './FormSheet';

export default function ChangePasswordSheet({ onClose }) {
  const changePassword = useSessionMutation(accountApi.endpoints.changeStaffPassword);
  const form = useAppForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(values) {
      await changePassword(values);
      showToast('Password changed');
      onClose();
    },
  });
  return (
    <FormSheet visible title="Change password" form={form} submitLabel="Save password" onClose={onClose}>
      <CurrentPasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        {...getNextKeyProps(form, 'password')}
      />
      <NewPasswordField form={form} {...getSubmitKeyProps(form)} />
      <Notice message="You’ll stay signed in here, and be signed out everywhere else." />
    </FormSheet>
  );
}
