import { useAction } from '../../hooks/useAction';
import { staffApi } from '../../services/api/staffApi';
import { confirmAction } from '../../services/confirm';
import { showToast } from '../../services/toast';
import EmptyState from '../EmptyState';
import StaffMemberRow from '../staff/StaffMemberRow';
import Sheet from './Sheet';

export default function TransferOwnershipSheet({ members, onClose }) {
  const candidates = members.filter(({ role }) => role !== 'owner');
  const [transferOwnership, { isLoading }] = staffApi.useTransferOwnershipMutation();
  const [confirmTransfer] = useAction(async ({ userId, name }) => {
    const isConfirmed = await confirmAction({
      title: `Make ${name} the owner?`,
      message:
        'You stay on as staff. From then on, only they can manage staff and guest access, see Insights or hand the hostel back.',
      confirmLabel: 'Make them the owner',
      destructive: true,
    });
    if (!isConfirmed) return;
    await transferOwnership(userId).unwrap();
    showToast(`${name} is now the owner`);
    onClose();
  });

  return (
    <Sheet visible title="Choose the new owner" padded={false} onClose={onClose}>
      {candidates.length === 0 && (
        <EmptyState
          icon="account-multiple-plus-outline"
          title="It’s just you so far"
          message="Invite the new owner first. Once they’ve joined, you can choose them here."
        />
      )}
      {candidates.map((member) => (
        <StaffMemberRow
          key={member.userId}
          member={member}
          disabled={isLoading}
          onPress={() => confirmTransfer(member)}
        />
      ))}
    </Sheet>
  );
}
