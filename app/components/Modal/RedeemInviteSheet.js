import { inviteRedemptionSchema } from '@bunkside/rules/invites.js';
import { useAppForm } from '../../hooks/useAppForm';
import { useSessionMutation } from '../../hooks/useSessionMutation';
import { accountApi } from '../../services/api/accountApi';
import InviteCodeField from '../staff/InviteCodeField';
import FormSheet from './FormSheet';

export default function RedeemInviteSheet({ initialCode, onClose }) {
  const form = useAppForm({
    schema: inviteRedemptionSchema,
    defaultValues: { inviteCode: initialCode },
    onSubmit: useSessionMutation(accountApi.endpoints.redeemInvite),
  });
  return (
    <FormSheet
      visible
      title="Join a hostel’s staff"
      form={form}
      submitLabel="Join the team"
      onClose={onClose}
    >
      <InviteCodeField form={form} hint="The hostel’s owner can make one for you." />
    </FormSheet>
  );
}
