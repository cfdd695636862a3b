import { sumPayments, sumRefunds } from '@bunkside/rules/signups.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRows, runTransaction } from '../database/queries.js';
import { findActivitySummary } from './activitySummary.js';
import { formatRefund, formatSignup } from './records.js';
import { listWaitlist } from './waitlist.js';

const SELECT_SIGNUPS = 'SELECT * FROM signups WHERE activity_id = $1 ORDER BY created_at, id';
const SELECT_REFUNDS = 'SELECT * FROM refunds WHERE activity_id = $1 ORDER BY created_at, id';

/** Reads from one snapshot, so that a payment that is moving to the refunds is counted exactly once. */
function readSnapshot(pool, session, activityId) {
  return runTransaction(pool, async (transaction) => {
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
    return {
      activity: await findActivitySummary(transaction, session, activityId),
      signupRows: await queryRows(transaction, SELECT_SIGNUPS, [activityId]),
      refundRows: await queryRows(transaction, SELECT_REFUNDS, [activityId]),
      waitlist: await listWaitlist(transaction, activityId),
    };
  });
}

export async function loadSignupList({ pool }, session, activityId) {
  const { activity, signupRows, refundRows, waitlist } = await readSnapshot(pool, session, activityId);
  const { currency } = activity;
  const { timezone } = session;
  const signups = signupRows.map((row) => formatSignup(row, { currency, timezone }));
  const refunds = refundRows.map((row) => formatRefund(row, { currency, timezone }));
  return {
    activity: {
      ...activity,
      startAt: formatTimestamp(activity.startAt, timezone),
      endAt: formatTimestamp(activity.endAt, timezone),
    },
    signups,
    refunds,
    waitlist,
    paidTotal: sumPayments(signups, currency),
    refundsDueTotal: sumRefunds(refunds, 'due', currency),
    refundedTotal: sumRefunds(refunds, 'refunded', currency),
    keptTotal: sumRefunds(refunds, 'kept', currency),
  };
}
