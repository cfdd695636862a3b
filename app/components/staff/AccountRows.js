import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSession } from '../../hooks/useSession';
import { confirmAction } from '../../services/confirm';
import { endSession } from '../../store/sessionSlice';
import Card from '../Card';
import ListRow from '../ListRow';
import ChangePasswordSheet from '../Modal/ChangePasswordSheet';
import DeleteAccountSheet from '../Modal/DeleteAccountSheet';

export default function AccountRows() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: 'You’ll need your email and password to sign back in on this device.',
      confirmLabel: 'Yes, sign out',
    });
    if (isConfirmed) dispatch(endSession());
  }

  async function offerStaffManagement() {
    const isConfirmed = await confirmAction({
      title: 'Your hostel needs an owner',
      message: 'Transfer ownership or close the hostel first. Then you can delete your account.',
      confirmLabel: 'Transfer or close',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) navigation.navigate('StaffManagement');
  }

  return (
    <Card padded={false}>
      <ListRow icon="lock-reset" title="Change password" onPress={() => setOpenSheetName('changePassword')} />
      <ListRow icon="logout" title="Sign out" onPress={confirmSignOut} />
      <ListRow
        icon="delete-outline"
        tone="danger"
        title="Delete my account"
        onPress={isOwner ? offerStaffManagement : () => setOpenSheetName('deleteAccount')}
      />
      {openSheetName === 'changePassword' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheetName === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Card>
  );
}
