import { matchesSearch } from '@bunkside/rules/text.js';
import { countDaysBetween, formatRelativeDay } from '@bunkside/rules/time.js';

const NO_DEPARTURE_SORT_KEY = '9999';
const DEPARTURE_LABELS = { '-1': 'Was due to leave yesterday', 0: 'Leaves today', 1: 'Leaves tomorrow' };

export function describeDeparture(departureDate, today) {
  if (!departureDate) return 'No departure date';
  return (
    DEPARTURE_LABELS[countDaysBetween(today, departureDate)] ??
    `Leaves ${formatRelativeDay(departureDate, today)}`
  );
}

function compareByDeparture(first, second) {
  const getSortKey = (guest) => `${guest.departureDate ?? NO_DEPARTURE_SORT_KEY} ${guest.displayName}`;
  return getSortKey(first).localeCompare(getSortKey(second));
}

/** Returns the records that match `searchText`, as `{ type, record }` list items in four groups. */
export function groupDeskItems({ guests, waitingGuestIds, bars, today, searchText }) {
  const buildItems = (type, records) =>
    records
      .filter(({ displayName, email }) => matchesSearch(searchText, [displayName, email]))
      .map((record) => ({ type, record }));
  const waitingGuests = guests.filter(({ id }) => waitingGuestIds.has(id));
  const currentGuests = guests.filter(({ status }) => status === 'active').sort(compareByDeparture);
  const leavingGuests = currentGuests.filter(({ departureDate }) => departureDate === today);
  return {
    waiting: buildItems('waiting', waitingGuests),
    current: buildItems('guest', currentGuests),
    leaving: buildItems('guest', leavingGuests),
    barred: buildItems('bar', bars),
  };
}
