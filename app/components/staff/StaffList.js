import { useAction } from '../../hooks/useAction';
import { staffApi } from '../../services/api/staffApi';
import { confirmAction } from '../../services/confirm';
import { showToast } from '../../services/toast';
import Badge from '../Badge';
import Card from '../Card';
import IconButton from '../IconButton';
import StaffMemberRow from './StaffMemberRow';

export default function StaffList({ members }) {
  return (
    <Card padded={false}>
      {members.map((member) => (
        <StaffMemberRow
          key={member.userId}
          member={member}
          trailing={member.role === 'owner' ? <Badge label="Owner" /> : <RemoveButton member={member} />}
        />
      ))}
    </Card>
  );
}

function RemoveButton({ member }) {
  const [removeStaff, { isLoading }] = staffApi.useRemoveStaffMutation();
  const [confirmRemoval] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Remove ${member.name}?`,
      message:
        'They’re signed out straight away and need a new invite to come back. They may still know the guest password, so think about changing it.',
      confirmLabel: 'Remove from staff',
      destructive: true,
    });
    if (!isConfirmed) return;
    await removeStaff(member.userId).unwrap();
    showToast(`${member.name} was removed`);
  });
  return (
    <IconButton
      icon="account-remove-outline"
      label={`Remove ${member.name}`}
      variant="plain"
      disabled={isLoading}
      onPress={confirmRemoval}
    />
  );
}
