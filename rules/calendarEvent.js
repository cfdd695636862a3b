import { buildDirectionsUrl } from './directions.js';

/** Returns the text of an activity's calendar event. */
export function buildEventNotes({ description, meetingPoint }, hostelName) {
  const paragraphs = [description, `With ${hostelName}`, `Directions: ${buildDirectionsUrl(meetingPoint)}`];
  return paragraphs.filter(Boolean).join('\n\n');
}
