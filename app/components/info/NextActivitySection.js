import { hasStarted } from '@bunkside/rules/activityStates.js';
import { activityApi } from '../../services/api/activityApi';
import ActivityRow from '../activities/ActivityRow';
import Section from '../Section';

/** The first activity on the board that has not started. Renders nothing when there is none. */
export default function NextActivitySection({ now }) {
  // SessionEffects holds the subscription that fetches the board.
  const { nextActivity } = activityApi.endpoints.getActivities.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({
      nextActivity: data?.find((activity) => !hasStarted(activity, now)),
    }),
  });
  if (!nextActivity) return null;
  return (
    <Section title="Next activity">
      <ActivityRow activity={nextActivity} now={now} />
    </Section>
  );
}
