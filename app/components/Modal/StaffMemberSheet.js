import { useAction } from '../../hooks/useAction';
import { staffApi } from '../../services/api/staffApi';
import { confirmAction } from '../../services/confirm';
import { showToast } from '../../services/toast';
import Button from '../Button';
import ListRow from '../ListRow';
import Sheet from './Sheet';

export default function StaffMemberSheet({ member, onClose }) {
  const [removeStaff, { isLoading: isRemoving }] = staffApi.useRemoveStaffMutation();
  const [confirmRemoval] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Remove ${member.name}?`,
      message:
        'They’re signed out straight away and need a new invite to come back. They may still know the guest password, so think about changing it.',
      confirmLabel: 'Yes, remove them',
      destructive: true,
    });
    if (!isConfirmed) return;
    await removeStaff(member.userId).unwrap();
    showToast(`${member.name} was removed`);
    onClose();
  });

  const removeButton = (
    <Button label="Remove from staff" variant="danger" busy={isRemoving} onPress={confirmRemoval} />
  );
  return (
    <Sheet visible title={member.name} padded={false} footer={removeButton} onClose={onClose}>
      <ListRow icon="email-outline" label="Email" title={member.email} />
    </Sheet>
  );
}
