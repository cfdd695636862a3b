import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { meApi } from '../../services/api/meApi';
import { showToast } from '../../services/toast';
import { endSession } from '../../store/sessionSlice';
import AppText from '../AppText';
import Button from '../Button';
import Toggle from '../form/Toggle';
import Sheet from './Sheet';

/** Confirms and runs "Delete my data", for an open or an ended stay, and then ends the session. */
export default function DeleteDataSheet({ visible, onClose }) {
  const dispatch = useDispatch();
  const [eraseMessages, setEraseMessages] = useState(false);
  const [deleteMyData] = meApi.useDeleteMyDataMutation();
  const [handleDelete, isDeleting] = useAction(async () => {
    await deleteMyData({ eraseMessages }).unwrap();
    dispatch(endSession());
    showToast('Your data has been deleted');
  });

  const footer = (
    <>
      <Button label="Delete for good" variant="danger" busy={isDeleting} onPress={handleDelete} />
      <Button label="Keep my data" variant="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet visible={visible} title="Delete your data?" footer={footer} onClose={onClose}>
      <AppText>
        This deletes your profile, photo, email and sign-ups, and signs you out. It can’t be undone.
      </AppText>
      <Toggle
        label="Erase my messages too"
        hint="Otherwise they stay in the chat as “Former guest”."
        value={eraseMessages}
        onChange={setEraseMessages}
      />
      <AppText variant="small" color="muted">
        Owed a refund? Ask reception first. Your name comes off their list.
      </AppText>
    </Sheet>
  );
}
