import { staffSignUpSchema } from '@bunkside/rules/staffAccounts.js';
import { useState } from 'react';
import AuthScreen from '../components/AuthScreen';
import Button from '../components/Button';
import { getNextKeyProps } from '../components/form/returnKeyProps';
import TextField from '../components/form/TextField';
import GuestSessionNotice from '../components/staff/GuestSessionNotice';
import InviteCodeField from '../components/staff/InviteCodeField';
import NewPasswordField from '../components/staff/NewPasswordField';
import SignInForm from '../components/staff/SignInForm';
import { useAppForm } from '../hooks/useAppForm';
import { useFragmentParameter } from '../hooks/useFragmentParameter';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useSessionMutation } from '../hooks/useSessionMutation';
import { accountApi } from '../services/api/accountApi';

export default function StaffSignUpScreen({ navigation }) {
  const linkedInviteCode = useFragmentParameter('invite');
  const form = useAppForm({
    schema: staffSignUpSchema,
    defaultValues: { name: '', email: '', password: '', inviteCode: linkedInviteCode ?? '' },
    onSubmit: useSessionMutation(accountApi.endpoints.signUpStaff),
  });
  const [isSigningIn, setIsSigningIn] = useState(false);
  useLeaveGuard(form.hasUnsavedChanges && !isSigningIn);

  // A route parameter would put the code in the address, so an invitee signs in on this screen.
  function openSignIn() {
    if (form.getValues('inviteCode')) setIsSigningIn(true);
    else navigation.popTo('StaffSignIn');
  }

  if (isSigningIn) {
    return (
      <SignInForm inviteCode={form.getValues('inviteCode')} onCreateAccount={() => setIsSigningIn(false)} />
    );
  }
  return (
    <AuthScreen
      compact
      title="Create your account"
      subtitle={linkedInviteCode ? 'You’ve been invited to join the team.' : 'For hostel owners and staff.'}
      footer={<Button label="Create account" busy={form.isSaving} onPress={form.submit} />}
    >
      <GuestSessionNotice />
      <TextField
        form={form}
        name="name"
        label="Your name"
        hint="Guests see it in the chat."
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        {...getNextKeyProps(form, 'email')}
      />
      <TextField form={form} name="email" label="Email" type="email" {...getNextKeyProps(form, 'password')} />
      <NewPasswordField form={form} label="Password" {...getNextKeyProps(form, 'inviteCode')} />
      <InviteCodeField
        form={form}
        hint={linkedInviteCode ? 'Filled in from your invite.' : 'Adding your own hostel? Leave this empty.'}
      />
      <Button label="I already have an account" variant="text" onPress={openSignIn} />
    </AuthScreen>
  );
}
