import { isGuestPasswordOld } from '@bunkside/rules/guestPassword.js';
import { formatElapsedTime } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useHostelNow } from '../../hooks/useHostelNow';
import { accessApi } from '../../services/api/accessApi';
import { confirmAction } from '../../services/confirm';
import { showToast } from '../../services/toast';
import Card from '../Card';
import Toggle from '../form/Toggle';
import ListRow from '../ListRow';
import GuestPasswordSheet from '../Modal/GuestPasswordSheet';
import Notice from '../Notice';

export default function AccessControls({ hostelId, settings }) {
  const passwordAgeMs = Date.parse(useHostelNow()) - Date.parse(settings.passwordChangedAt);
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  const [replaceJoinKey] = accessApi.useReplaceJoinKeyMutation();
  const [updateAccessSettings] = accessApi.useUpdateAccessSettingsMutation();

  const [confirmReplacement] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Replace the QR code?',
      message: 'Your printed posters and shared links stop working. Current guests stay in.',
      confirmLabel: 'Replace code',
      destructive: true,
    });
    if (!isConfirmed) return;
    await replaceJoinKey({ hostelId }).unwrap();
    showToast('Code replaced. Print a new poster.');
  });
  const [setApprovalRequired, isSavingApproval] = useAction((approvalRequired) =>
    updateAccessSettings({ hostelId, approvalRequired }).unwrap(),
  );

  return (
    <>
      <Card padded={false}>
        <ListRow
          icon="lock-reset"
          title="Change guest password"
          subtitle={`Last changed ${formatElapsedTime(passwordAgeMs)}`}
          onPress={() => setIsPasswordSheetOpen(true)}
        />
        <ListRow
          icon="qrcode-edit"
          title="Replace QR code"
          subtitle="If it has reached the wrong people"
          onPress={confirmReplacement}
        />
      </Card>
      {isGuestPasswordOld(passwordAgeMs) && (
        <Notice
          tone="warning"
          icon="history"
          message="Past guests still know your password. Changing it keeps current guests in."
        />
      )}
      <Card>
        <Toggle
          label="Reception approves new guests"
          hint={
            settings.approvalRequired
              ? 'Let newcomers in from Guests. Switching this off also lets in those who are waiting.'
              : 'Newcomers wait, and see nothing of the hostel until staff let them in.'
          }
          value={settings.approvalRequired}
          disabled={isSavingApproval}
          onChange={setApprovalRequired}
        />
      </Card>
      {isPasswordSheetOpen && (
        <GuestPasswordSheet hostelId={hostelId} onClose={() => setIsPasswordSheetOpen(false)} />
      )}
    </>
  );
}
