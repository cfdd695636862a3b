import { useAction } from '../../hooks/useAction';
import { confirmMessageDeletion } from '../../hooks/useMessageActions';
import { useMuteGuest } from '../../hooks/useMuteGuest';
import { useRemoveGuest } from '../../hooks/useRemoveGuest';
import { safetyApi } from '../../services/api/safetyApi';
import { confirmAction } from '../../services/confirm';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';

function confirmDismissal(reportCount) {
  return confirmAction({
    title: reportCount === 1 ? 'Dismiss this report?' : `Dismiss these ${reportCount} reports?`,
    message: 'This card leaves the list, and nothing else changes.',
    confirmLabel: 'Dismiss',
  });
}

/** Each action resolves all `reports`, which share a target. All but Dismiss also delete the reported message. */
export default function ReportActions({ reports }) {
  const [{ id: reportId, message, subject }] = reports;
  const muteGuest = useMuteGuest();
  const removeGuest = useRemoveGuest();
  const [resolveReport] = safetyApi.useResolveReportMutation();
  const [resolveAfter, isResolving] = useAction(async (runStep, { deleteMessage }) => {
    if (await runStep()) await resolveReport({ reportId, deleteMessage }).unwrap();
  });

  const hasMessage = message !== null && !message.deleted;
  // A guest who has left can still be muted or barred, since they could join again.
  const canRestrict = subject.role === 'guest' && subject.id !== null;
  const upholdReport = (runStep) => resolveAfter(runStep, { deleteMessage: hasMessage });
  const buttons = [
    {
      label: 'Dismiss',
      onPress: () => resolveAfter(() => confirmDismissal(reports.length), { deleteMessage: false }),
    },
    canRestrict && { label: 'Mute', onPress: () => upholdReport(() => muteGuest(subject)) },
    hasMessage && {
      label: 'Delete message',
      variant: 'danger',
      onPress: () => upholdReport(confirmMessageDeletion),
    },
    canRestrict && {
      label: 'Remove guest',
      variant: 'danger',
      onPress: () => upholdReport(() => removeGuest(subject)),
    },
  ];

  return (
    <>
      <ButtonRow buttons={buttons} disabled={isResolving} />
      {hasMessage && canRestrict && (
        <AppText variant="caption" color="muted" centered>
          Mute and Remove also delete the message.
        </AppText>
      )}
    </>
  );
}
