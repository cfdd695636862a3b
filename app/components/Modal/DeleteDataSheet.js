import { formatCount } from '@bunkside/rules/text.js';
import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSessionMutation } from '../../hooks/useSessionMutation';
import { meApi } from '../../services/api/meApi';
import { countEarlierStays, deleteEarlierStays } from '../../services/earlierStays';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import Button from '../Button';
import Toggle from '../form/Toggle';
import Sheet from './Sheet';

/** Confirms and runs "Delete my data" for the session's stay, open or ended, and the device's earlier stays. */
export default function DeleteDataSheet({ visible, onClose }) {
  const [eraseMessages, setEraseMessages] = useState(false);
  const [earlierStayCount, setEarlierStayCount] = useState(0);
  const earlierStaysLabel = formatCount(earlierStayCount, 'earlier stay');
  const deleteCurrentStay = useSessionMutation(meApi.endpoints.deleteMyData);

  useEffect(() => {
    if (visible) countEarlierStays().then(setEarlierStayCount);
  }, [visible]);

  const [deleteAllStays, isDeletingAll] = useAction(async () => {
    await deleteEarlierStays({ eraseMessages });
    await deleteCurrentStay({ eraseMessages });
    showToast('Your data has been deleted');
  });
  const [deleteOnlyEarlierStays, isDeletingEarlier] = useAction(async () => {
    await deleteEarlierStays({ eraseMessages });
    showToast(`${earlierStaysLabel} deleted`);
    onClose();
  });

  const footer = (
    <>
      <Button
        label="Delete for good"
        variant="danger"
        busy={isDeletingAll}
        disabled={isDeletingEarlier}
        onPress={deleteAllStays}
      />
      {earlierStayCount > 0 && (
        <Button
          label="Delete only earlier stays"
          variant="secondary"
          compact
          busy={isDeletingEarlier}
          disabled={isDeletingAll}
          onPress={deleteOnlyEarlierStays}
        />
      )}
      <Button label="Keep my data" variant="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet visible={visible} title="Delete your data?" footer={footer} onClose={onClose}>
      <AppText>
        This deletes your profile, photo, email and sign-ups
        {earlierStayCount > 0 && ` from this stay and ${earlierStaysLabel}`}, and signs you out. It can’t be
        undone.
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
