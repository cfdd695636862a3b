import { buildEventNotes } from '@bunkside/rules/calendarEvent.js';
// Only this entry point opens the system's event form without asking for access to the calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { offerSettings } from '../services/permissions';
import { useHostel } from './useHostel';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function requestFormAccess() {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

/** Returns a function that opens the phone's new-event form, filled in with `activity`. */
export function useAddToCalendar(activity) {
  const { data: hostel } = useHostel();
  return async function addToCalendar() {
    if (!(await requestFormAccess())) {
      await offerSettings('calendar');
      return;
    }
    await createEventInCalendarAsync({
      title: activity.title,
      startDate: new Date(activity.startAt),
      endDate: new Date(activity.endAt),
      location: activity.meetingPoint.label,
      notes: buildEventNotes(activity, hostel?.name ?? 'your hostel'),
    }).catch(() => {
      throw { message: 'No calendar app could be opened.' };
    });
  };
}
