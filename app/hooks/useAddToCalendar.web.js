import { buildFilename } from '../components/signups/buildFilename';
import { seatApi } from '../services/api/seatApi';
import { saveFile } from '../services/saveFile';

/** Returns a function that downloads `activity` as a calendar file. */
export function useAddToCalendar(activity) {
  const [exportCalendar] = seatApi.useExportCalendarMutation();
  return async function addToCalendar() {
    const content = await exportCalendar(activity.id).unwrap();
    await saveFile({ filename: buildFilename(activity, 'ics'), mimeType: 'text/calendar', content });
  };
}
