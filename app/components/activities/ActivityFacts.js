import { formatPrice } from '@bunkside/rules/money.js';
import { formatCount } from '@bunkside/rules/text.js';
import { getDatePart } from '@bunkside/rules/time.js';
import { useSession } from '../../hooks/useSession';
import Card from '../Card';
import ListRow from '../ListRow';
import AddToCalendarRow from '../signups/AddToCalendarRow';
import { formatActivityTimes, formatDayAndMonth, formatDayName, formatSignupCount } from './activityLabels';

function describeAvailability(activity) {
  if (!activity.signupOpen) return 'Not taking sign-ups';
  if (activity.capacity === null) return 'Room for everyone';
  const freeSeatCount = activity.capacity - activity.signupCount;
  return freeSeatCount > 0 ? `${formatCount(freeSeatCount, 'seat')} left` : 'All seats taken';
}

/** The time and the count. Staff also get the price, which guests have in their sign-up bar. */
export default function ActivityFacts({ activity, now }) {
  const { isStaff } = useSession();
  const isPublished = activity.status === 'published';
  const date = getDatePart(activity.startAt);
  return (
    <Card padded={false}>
      <ListRow
        icon="clock-outline"
        label={`${formatDayName(date, now)}, ${formatDayAndMonth(date, now)}`}
        title={formatActivityTimes(activity)}
        subtitle={isStaff && activity.seriesId !== null && 'One date of a repeating activity'}
      />
      <ListRow
        icon="account-multiple-outline"
        label={isPublished && describeAvailability(activity)}
        title={formatSignupCount(activity)}
      />
      {isStaff && (
        <ListRow icon="tag-outline" label="Price" title={formatPrice(activity.price, activity.currency)} />
      )}
      {!isStaff && isPublished && <AddToCalendarRow activity={activity} />}
    </Card>
  );
}
