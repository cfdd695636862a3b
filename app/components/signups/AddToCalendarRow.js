import { useAction } from '../../hooks/useAction';
import { seatApi } from '../../services/api/seatApi';
import { saveFile } from '../../services/saveFile';
import ListRow from '../ListRow';
import { buildFilename } from './buildFilename';

export default function AddToCalendarRow({ activity }) {
  const [exportCalendar] = seatApi.useExportCalendarMutation();
  const [addToCalendar, isSaving] = useAction(async () => {
    const content = await exportCalendar(activity.id).unwrap();
    await saveFile({ filename: buildFilename(activity, 'ics'), mimeType: 'text/calendar', content });
  });
  return <ListRow icon="calendar-plus" title="Add to calendar" disabled={isSaving} onPress={addToCalendar} />;
}
