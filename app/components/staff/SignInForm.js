import { staffSignInSchema } from '@bunkside/rules/staffAccounts.js';
import { useState } from 'react';
import { SPACING } from '../../constants/layout';
import { useAppForm } from '../../hooks/useAppForm';
import { useSessionMutation } from '../../hooks/useSessionMutation';
import { createThemedStyles } from '../../hooks/useTheme';
import { accountApi } from '../../services/api/accountApi';
import AppText from '../AppText';
import AuthScreen from '../AuthScreen';
import Button from '../Button';
import { getNextKeyProps, getSubmitKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import ResetRequestSheet from '../Modal/ResetRequestSheet';
import CurrentPasswordField from './CurrentPasswordField';
import GuestSessionNotice from './GuestSessionNotice';
import InviteCodeField from './InviteCodeField';

/** With an `inviteCode`, signing in also joins the staff of the invite's hostel. */
export default function SignInForm({ inviteCode = '', onCreateAccount }) {
  const styles = useStyles();
  const form = useAppForm({
    schema: staffSignInSchema,
    defaultValues: { email: '', password: '', inviteCode },
    onSubmit: useSessionMutation(accountApi.endpoints.signInStaff),
  });
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);
  const hasInvite = inviteCode !== '';
  const submitButton = <Button label="Sign in" busy={form.isSaving} onPress={form.submit} />;

  return (
    <AuthScreen
      title="Staff sign-in"
      subtitle={hasInvite ? 'Sign in to accept your invite.' : 'Welcome back to the desk.'}
      compact={hasInvite}
      footer={hasInvite && submitButton}
    >
      <GuestSessionNotice />
      <TextField form={form} name="email" label="Email" type="email" {...getNextKeyProps(form, 'password')} />
      <CurrentPasswordField form={form} {...getSubmitKeyProps(form)} />
      <Button
        label="Forgotten your password?"
        variant="text"
        compact
        style={styles.resetButton}
        onPress={() => setIsResetSheetOpen(true)}
      />
      {hasInvite && <InviteCodeField form={form} hint="For an account that has no hostel yet." />}
      {!hasInvite && submitButton}
      <AppText variant="small" color="muted" centered style={styles.signUpPrompt}>
        Adding your hostel, or invited to one?
      </AppText>
      <Button label="Create an account" variant="secondary" onPress={onCreateAccount} />
      {isResetSheetOpen && (
        <ResetRequestSheet
          initialEmail={form.getValues('email')}
          onClose={() => setIsResetSheetOpen(false)}
        />
      )}
    </AuthScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  resetButton: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
  signUpPrompt: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
