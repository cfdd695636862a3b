import { formatMoney, formatPrice, isZeroAmount } from '@bunkside/rules/money.js';
import { formatDate, getDatePart, getTimePart } from '@bunkside/rules/time.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { buildCalendarFile, buildMeetingPointUrl, CALENDAR_CONTENT_TYPE } from './calendar.js';

const DATE_TIME_FORMAT = 'cccc d LLLL yyyy, HH:mm';

const TEXTS_BY_KIND = {
  confirmation: {
    subjectPrefix: 'Confirmed',
    message: 'Your seat is confirmed. See you there!',
  },
  seat_granted: {
    subjectPrefix: 'You’re in',
    message:
      'A seat came free, and it’s yours. If you can’t come, please cancel in Bunkside so someone else can.',
  },
  activity_moved: {
    subjectPrefix: 'Change of plan',
    message:
      'The time, the meeting point or the price has changed. You still have your seat, and these are the new details.',
  },
  activity_cancelled: {
    subjectPrefix: 'Cancelled',
    message:
      'We’re sorry, this activity has been cancelled. If you’ve paid, please ask reception for your refund.',
  },
};

function describeTime({ start_at, end_at, timezone }) {
  const startAt = formatTimestamp(start_at, timezone);
  const endAt = formatTimestamp(end_at, timezone);
  const isSameDay = getDatePart(startAt) === getDatePart(endAt);
  const endText = isSameDay ? getTimePart(endAt) : formatDate(endAt, DATE_TIME_FORMAT);
  return `${formatDate(startAt, DATE_TIME_FORMAT)} to ${endText} (hostel time)`;
}

function describePrice({ price, currency }, signup) {
  const priceText = formatPrice(price, currency);
  if (!signup.paid && !isZeroAmount(price)) return `${priceText} (pay in person)`;
  if (!signup.paid || isZeroAmount(signup.amount_paid)) return priceText;
  return `${priceText} (you’ve paid ${formatMoney(signup.amount_paid, currency)})`;
}

/**
 * Returns a message with the `content` that renderMail takes. `kind` is a key of TEXTS_BY_KIND,
 * `activity` is a row of findActivityWithHostel, and `signup` is a row of signups.
 */
export function buildSignupMail({ kind, activity, signup, now }) {
  const { subjectPrefix, message } = TEXTS_BY_KIND[kind];
  const subject = `${subjectPrefix}: ${activity.title}`;
  const isCancellation = kind === 'activity_cancelled';
  const timeDetail = { label: 'When', value: describeTime(activity) };
  const attendanceDetails = [
    { label: 'Meeting point', value: activity.meeting_label },
    { label: 'Price', value: describePrice(activity, signup) },
  ];
  return {
    to: signup.email,
    senderName: activity.hostel_name,
    replyTo: activity.hostel_email ?? undefined,
    subject,
    attachments: [
      {
        filename: 'activity.ics',
        contentType: CALENDAR_CONTENT_TYPE,
        content: buildCalendarFile(activity, now),
      },
    ],
    content: {
      senderName: activity.hostel_name,
      heading: subject,
      paragraphs: [`Hi ${signup.name ?? 'there'},`, message],
      details: isCancellation ? [timeDetail] : [timeDetail, ...attendanceDetails],
      action: isCancellation ? undefined : { label: 'Directions', url: buildMeetingPointUrl(activity) },
      footer: activity.hostel_email
        ? 'Any questions? Reply to this email or ask at reception.'
        : 'Any questions? Ask at reception.',
    },
  };
}
