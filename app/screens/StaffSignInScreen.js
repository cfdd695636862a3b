import { staffSignInSchema } from '@bunkside/rules/staffAccounts.js';
import { useState } from 'react';
import AppText from '../components/AppText';
import AuthScreen from '../components/AuthScreen';
import Button from '../components/Button';
import { getNextKeyProps, getSubmitKeyProps } from '../components/form/returnKeyProps';
import TextField from '../components/form/TextField';
import ResetRequestSheet from '../components/Modal/ResetRequestSheet';
import CurrentPasswordField from '../components/staff/CurrentPasswordField';
import { SPACING } from '../constants/layout';
import { useAppForm } from '../hooks/useAppForm';
import { useSessionMutation } from '../hooks/useSessionMutation';
import { createThemedStyles } from '../hooks/useTheme';
import { accountApi } from '../services/api/accountApi';

export default function StaffSignInScreen({ navigation }) {
  const styles = useStyles();
  const form = useAppForm({
    schema: staffSignInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: useSessionMutation(accountApi.endpoints.signInStaff),
  });
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);

  return (
    <AuthScreen title="Staff sign-in" subtitle="Welcome back to the desk.">
      <TextField form={form} name="email" label="Email" type="email" {...getNextKeyProps(form, 'password')} />
      <CurrentPasswordField form={form} {...getSubmitKeyProps(form)} />
      <Button
        label="Forgotten your password?"
        variant="text"
        compact
        style={styles.resetButton}
        onPress={() => setIsResetSheetOpen(true)}
      />
      <Button label="Sign in" busy={form.isSaving} onPress={form.submit} />
      <AppText variant="small" color="muted" centered style={styles.signUpPrompt}>
        Adding your hostel, or invited to one?
      </AppText>
      <Button
        label="Create an account"
        variant="secondary"
        onPress={() => navigation.navigate('StaffSignUp')}
      />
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
