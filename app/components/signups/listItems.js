import { isZeroAmount } from '@bunkside/rules/money.js';
import { isFullyPaid } from '@bunkside/rules/signups.js';
import { matchesSearch } from '@bunkside/rules/text.js';

/** Returns the filter chips for a GET /signups `list`. Each holds its matching records. */
export function buildFilters({ activity, signups, waitlist, refunds }) {
  const isCancelled = activity.status === 'cancelled';
  const failedSignups = signups.filter((signup) => signup.confirmationError);
  const filters = [
    { label: 'All', signups, waitlist, refunds },
    !isCancelled &&
      !isZeroAmount(activity.price) && {
        label: 'Unpaid',
        emptyTitle: 'Everyone has paid',
        signups: signups.filter((signup) => !isFullyPaid(signup, activity)),
      },
    !isCancelled && {
      label: 'Not arrived',
      emptyTitle: 'Everyone is here',
      signups: signups.filter((signup) => !signup.arrived),
    },
    !isCancelled && {
      label: 'Email failed',
      emptyTitle: 'No failed emails',
      isHiddenWhenEmpty: true,
      signups: failedSignups,
    },
    { label: 'Waiting', emptyTitle: 'Nobody is waiting', isHiddenWhenEmpty: true, waitlist },
    refunds.length > 0 && { label: 'Refunds', refunds },
  ];
  return filters.filter(Boolean).map((filter) => ({ signups: [], waitlist: [], refunds: [], ...filter }));
}

export function countRecords({ signups, waitlist, refunds }) {
  return signups.length + waitlist.length + refunds.length;
}

function matchesRecord(query, { name, email, note }) {
  return matchesSearch(query, [name, email, note]);
}

/** Returns the initial `name` or `email` of a new entry: `query`, unless it finds a seated or waiting person. */
export function getValuesFromSearch({ signups, waitlist }, query) {
  if ([...signups, ...waitlist].some((record) => matchesRecord(query, record))) return {};
  return query.includes('@') ? { email: query.trim() } : { name: query.trim() };
}

/**
 * Returns the current records of `list` for the Sets `signupIds` and `waitingGuestIds`. A waiting guest who has
 * since been seated keeps a `waitlist` entry with `isSeated`, and their sign-up is in `promotedSignups`.
 */
export function selectRetainedRecords(list, { signupIds, waitingGuestIds }) {
  const promotedSignups = list.signups.filter(({ membershipId }) => waitingGuestIds.has(membershipId));
  const seatedEntries = promotedSignups.map(({ membershipId, name, email }) => ({
    membershipId,
    name,
    email,
    isSeated: true,
  }));
  const entriesByGuestId = new Map(
    [...list.waitlist, ...seatedEntries].map((entry) => [entry.membershipId, entry]),
  );
  return {
    signups: list.signups.filter(
      ({ id, membershipId }) => signupIds.has(id) && !waitingGuestIds.has(membershipId),
    ),
    waitlist: [...waitingGuestIds].map((guestId) => entriesByGuestId.get(guestId)).filter(Boolean),
    promotedSignups,
  };
}

function buildSection({ type, title, records }, query) {
  const items = records
    .filter((record) => matchesRecord(query, record))
    .map((record) => ({ type, key: record.id ?? record.membershipId, record }));
  return title && items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : items;
}

/** Flattens the `records` that match `query` into list items. Refunds lead a cancelled activity. */
export function buildListItems(activity, records, query) {
  const signupSection = { type: 'signup', records: records.signups };
  const waitlistSection = { type: 'waitlist', title: 'Waiting list', records: records.waitlist };
  // It follows the waiting list, because a row inserted above would shift the "Give seat" buttons.
  const promotedSection = { type: 'signup', title: 'Just seated', records: records.promotedSignups };
  const refundSection = { type: 'refund', title: 'Refunds', records: records.refunds };
  const cancelledSection = {
    type: 'signup',
    title: 'Had signed up',
    records: [...records.signups, ...records.promotedSignups],
  };
  const sections =
    activity.status === 'cancelled'
      ? [refundSection, cancelledSection]
      : [signupSection, waitlistSection, promotedSection, refundSection];
  return sections.flatMap((section) => buildSection(section, query));
}
