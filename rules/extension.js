import { createDateField, createEnumField, createSchema } from './fields.js';
import { departureSchema } from './stays.js';
import { addDays, addMilliseconds, countDaysBetween, getDatePart } from './time.js';

export const extensionSchema = departureSchema.shape({
  departureDate: createDateField({ label: 'Departure date', required: true }),
});

export const linkOpenSchema = createSchema({
  link: createEnumField({ label: 'Link', values: ['reservation', 'review'], required: true }),
});

/** An extension starts on `departureDate`, or `today` when that is null or has passed. */
function getExtensionStart(departureDate, today) {
  return departureDate && departureDate > today ? departureDate : today;
}

/** Returns the values of the reservation link's placeholders, or null when `departureDate` is null. */
export function planExtension({ departureDate, today, nightCount }) {
  if (!departureDate) return null;
  const checkin = getExtensionStart(departureDate, today);
  return { checkin, checkout: addDays(checkin, nightCount), nights: nightCount };
}

export function countAddedNights({ previousDate, departureDate, today }) {
  return Math.max(0, countDaysBetween(getExtensionStart(previousDate, today), departureDate));
}

function getStayPhase(remainingDayCount) {
  if (remainingDayCount > 1) return 'staying';
  if (remainingDayCount === 1) return 'lastNight';
  return remainingDayCount === 0 ? 'lastDay' : 'departed';
}

/** `lastDate` is the departure date or, without one, the last date on which the guest has access. */
export function getStayProgress({ departureDate, accessEndsAt }, today) {
  const lastDate = departureDate ?? getDatePart(addMilliseconds(accessEndsAt, -1));
  const remainingDayCount = countDaysBetween(today, lastDate);
  return {
    lastDate,
    phase: getStayPhase(remainingDayCount),
    remainingNightCount: Math.max(0, remainingDayCount),
    isReviewDue: remainingDayCount <= 0,
  };
}
