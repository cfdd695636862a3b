import { buildEventNotes } from '@bunkside/rules/calendarEvent.js';
import { buildDirectionsUrl } from '@bunkside/rules/directions.js';
import createCalendar from 'ical-generator';
import { queryRow } from '../database/queries.js';

export const CALENDAR_CONTENT_TYPE = 'text/calendar; charset=utf-8';

/** Resolves with the activity row, plus the hostel columns that calendar files and mail need. */
export function findActivityWithHostel(database, activityId) {
  return queryRow(
    database,
    `SELECT activities.*, hostels.name AS hostel_name, hostels.emails[1] AS hostel_email, hostels.timezone
       FROM activities JOIN hostels ON hostels.id = hostel_id
      WHERE activities.id = $1`,
    [activityId],
  );
}

export function buildMeetingPointUrl(activity) {
  return buildDirectionsUrl({ lat: activity.meeting_lat, lng: activity.meeting_lng });
}

/** Returns iCalendar text for a row of findActivityWithHostel. */
export function buildCalendarFile(activity, now) {
  const calendar = createCalendar({ prodId: '//Bunkside//Activities//EN', method: 'PUBLISH' });
  const meetingPoint = { lat: activity.meeting_lat, lng: activity.meeting_lng };
  calendar.createEvent({
    // Calendars replace an event with the same UID when SEQUENCE is higher, so a later file wins.
    id: activity.id,
    sequence: Math.max(0, Math.floor((now - activity.created_at) / 1000)),
    stamp: now,
    start: activity.start_at,
    end: activity.end_at,
    summary: activity.title,
    description: buildEventNotes({ description: activity.description, meetingPoint }, activity.hostel_name),
    location: {
      title: activity.meeting_label,
      geo: { lat: activity.meeting_lat, lon: activity.meeting_lng },
    },
    status: activity.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
  });
  return calendar.toString();
}
