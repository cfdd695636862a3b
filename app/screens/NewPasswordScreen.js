import { passwordResetSchema } from '@bunkside/rules/staffAccounts.js';
import { useEffect, useState } from 'react';
import AuthScreen from '../components/AuthScreen';
import Button from '../components/Button';
import { getSubmitKeyProps } from '../components/form/returnKeyProps';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import Skeleton from '../components/Skeleton';
import InvalidResetLink from '../components/staff/InvalidResetLink';
import NewPasswordField from '../components/staff/NewPasswordField';
import { useAppForm } from '../hooks/useAppForm';
import { useFragmentParameter } from '../hooks/useFragmentParameter';
import { useSession } from '../hooks/useSession';
import { useSessionMutation } from '../hooks/useSessionMutation';
import { accountApi } from '../services/api/accountApi';
import { showToast } from '../services/toast';

const formSchema = passwordResetSchema.pick(['password']);

export default function NewPasswordScreen({ navigation }) {
  const { isMember } = useSession();
  const token = useFragmentParameter('token');
  const [isPasswordSaved, setIsPasswordSaved] = useState(false);
  const linkQuery = accountApi.useCheckResetLinkQuery(token, { skip: !token || isPasswordSaved });
  const resetPassword = useSessionMutation(accountApi.endpoints.resetStaffPassword);
  const form = useAppForm({ schema: formSchema, defaultValues: { password: '' }, onSubmit: savePassword });

  async function savePassword({ password }) {
    try {
      await resetPassword({ token, password });
      showToast('Password changed');
      setIsPasswordSaved(true);
    } catch (error) {
      if (error.code !== 'invalid_reset_link') throw error;
      await linkQuery.refetch();
    }
  }

  // An effect, because the stack has the new session's screens only after the next render.
  useEffect(() => {
    if (isPasswordSaved) navigation.reset({ routes: [{ name: isMember ? 'Home' : 'CreateHostel' }] });
  }, [isPasswordSaved, isMember, navigation]);

  if (!token || linkQuery.error?.status === 400) return <InvalidResetLink />;
  return (
    <AuthScreen
      title="Choose a new password"
      subtitle="You’ll be signed in here, and signed out everywhere else."
    >
      <QueryState query={linkQuery} skeleton={<Skeleton count={2} />}>
        {({ email }) => (
          <>
            <Notice tone="primary" icon="account-outline" message={email} />
            <NewPasswordField form={form} {...getSubmitKeyProps(form)} />
            <Button label="Save and sign in" busy={form.isSaving} onPress={form.submit} />
          </>
        )}
      </QueryState>
    </AuthScreen>
  );
}
