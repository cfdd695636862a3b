import { isOnBoard } from '@bunkside/rules/activityStates.js';
import { formatCount } from '@bunkside/rules/text.js';
import { useAction } from '../../hooks/useAction';
import { useSendConfirmations } from '../../hooks/useSendConfirmations';
import { signupApi } from '../../services/api/signupApi';
import { confirmAction } from '../../services/confirm';
import { saveFile } from '../../services/saveFile';
import ListRow from '../ListRow';
import { buildFilename } from '../signups/buildFilename';
import Sheet from './Sheet';

export default function SignupOptionsSheet({ list: { activity, signups }, now, onClose }) {
  const [exportSignups] = signupApi.useExportSignupsMutation();
  const [sendConfirmations, isSending] = useSendConfirmations(activity.id);
  const emailCount = signups.filter((signup) => signup.email !== null).length;

  // The sheet closes last, because iOS dismisses the share sheet along with the modal that presented it.
  const [exportCsv, isExporting] = useAction(async () => {
    const content = await exportSignups(activity.id).unwrap();
    await saveFile({ filename: buildFilename(activity, 'csv'), mimeType: 'text/csv', content });
    onClose();
  });

  async function resendToEveryone() {
    const isConfirmed = await confirmAction({
      title: 'Resend to everyone?',
      message: `This sends ${formatCount(emailCount, 'confirmation')}, also to those who already have one.`,
      confirmLabel: 'Resend',
    });
    if (!isConfirmed) return;
    await sendConfirmations({ resend: true });
    onClose();
  }

  return (
    <Sheet visible title="More options" padded={false} onClose={onClose}>
      <ListRow
        icon="file-table-outline"
        title="Export as CSV"
        subtitle="Names, payments and refunds, for a spreadsheet"
        disabled={isExporting}
        onPress={exportCsv}
      />
      {isOnBoard(activity, now) && (
        <ListRow
          icon="email-sync-outline"
          title="Resend to everyone"
          subtitle={`${formatCount(emailCount, 'entry has', 'entries have')} an email`}
          disabled={isSending || emailCount === 0}
          onPress={resendToEveryone}
        />
      )}
    </Sheet>
  );
}
