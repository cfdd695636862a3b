import { Platform } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { seatApi } from '../../services/api/seatApi';
import { saveFile } from '../../services/saveFile';
import ListRow from '../ListRow';
import { buildFilename } from './buildFilename';

// A phone's share sheet may list no calendar app, whereas its mail app opens the attachment as an event.
const HINT = Platform.select({ native: 'No calendar in the list? Email it to yourself.' });

export default function AddToCalendarRow({ activity }) {
  const [exportCalendar] = seatApi.useExportCalendarMutation();
  const [addToCalendar, isSaving] = useAction(async () => {
    const content = await exportCalendar(activity.id).unwrap();
    await saveFile({ filename: buildFilename(activity, 'ics'), mimeType: 'text/calendar', content });
  });
  return (
    <ListRow
      icon="calendar-plus"
      title="Add to calendar"
      subtitle={HINT}
      disabled={isSaving}
      onPress={addToCalendar}
    />
  );
}
