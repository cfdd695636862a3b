import { useJoinForm } from '../../hooks/useJoinForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import AuthScreen from '../AuthScreen';
import { getNextKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import GuestDetailsFields from './GuestDetailsFields';
import HostelField from './HostelField';
import JoinFooter from './JoinFooter';
import LockoutNotice from './LockoutNotice';

export default function PasswordJoin() {
  const { form, lockoutEndMs, endLockout } = useJoinForm();
  const isLocked = lockoutEndMs !== null;
  useLeaveGuard(form.hasUnsavedChanges);

  return (
    <AuthScreen
      compact
      title="Join your hostel"
      subtitle="Reception will give you the password."
      footer={<JoinFooter form={form} disabled={isLocked} />}
    >
      <HostelField form={form} />
      <TextField
        form={form}
        name="password"
        label="Hostel password"
        type="password"
        autoComplete="off"
        readOnly={isLocked}
        {...getNextKeyProps(form, 'displayName')}
      />
      {isLocked && <LockoutNotice endMs={lockoutEndMs} onEnd={endLockout} />}
      <GuestDetailsFields form={form} disabled={isLocked} />
    </AuthScreen>
  );
}
