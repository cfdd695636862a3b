import { isZeroAmount } from '@bunkside/rules/money.js';
import { matchesSearch } from '@bunkside/rules/text.js';

/** Returns the filter chips for a GET /signups `list`. Each holds the records that it shows. */
export function buildFilters({ activity, signups, waitlist, refunds }) {
  const isCancelled = activity.status === 'cancelled';
  const failedSignups = signups.filter((signup) => signup.confirmationError);
  const filters = [
    { label: 'All', signups, waitlist, refunds },
    !isCancelled &&
      !isZeroAmount(activity.price) && {
        label: 'Unpaid',
        emptyTitle: 'Everyone has paid',
        signups: signups.filter((signup) => !signup.paid),
      },
    !isCancelled && {
      label: 'Not arrived',
      emptyTitle: 'Everyone is here',
      signups: signups.filter((signup) => !signup.arrived),
    },
    !isCancelled && failedSignups.length > 0 && { label: 'Email failed', signups: failedSignups },
    waitlist.length > 0 && { label: 'Waiting', waitlist },
    refunds.length > 0 && { label: 'Refunds', refunds },
  ];
  return filters.filter(Boolean).map((filter) => ({ signups: [], waitlist: [], refunds: [], ...filter }));
}

export function countRecords({ signups, waitlist, refunds }) {
  return signups.length + waitlist.length + refunds.length;
}

function buildSection({ type, title, records }, query) {
  const items = records
    .filter(({ name, email, note }) => matchesSearch(query, [name, email, note]))
    .map((record) => ({ type, key: record.id ?? record.membershipId, record }));
  return title && items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : items;
}

/** Flattens the records of `filter` that match `query` into list items. Refunds lead a cancelled activity. */
export function buildListItems(activity, filter, query) {
  const signupSection = { type: 'signup', records: filter.signups };
  const waitlistSection = { type: 'waitlist', title: 'Waiting list', records: filter.waitlist };
  const refundSection = { type: 'refund', title: 'Refunds', records: filter.refunds };
  const sections =
    activity.status === 'cancelled'
      ? [refundSection, { ...signupSection, title: 'Had signed up' }]
      : [signupSection, waitlistSection, refundSection];
  return sections.flatMap((section) => buildSection(section, query));
}
