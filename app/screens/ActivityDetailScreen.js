import { getCurrentStatus } from '@bunkside/rules/activityStates.js';
import ActivityFacts from '../components/activities/ActivityFacts';
import ActivitySummary from '../components/activities/ActivitySummary';
import DetailFrame from '../components/activities/DetailFrame';
import ManageSection from '../components/activities/ManageSection';
import MeetingPointSection from '../components/activities/MeetingPointSection';
import StaffBar from '../components/activities/StaffBar';
import AppText from '../components/AppText';
import Card from '../components/Card';
import OfflineBanner from '../components/OfflineBanner';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Section from '../components/Section';
import SignupBar from '../components/signups/SignupBar';
import Skeleton from '../components/Skeleton';
import { useActivity } from '../hooks/useActivity';
import { useHostelNow } from '../hooks/useHostelNow';
import { useSession } from '../hooks/useSession';

export default function ActivityDetailScreen({ route }) {
  const { isStaff } = useSession();
  const now = useHostelNow();
  const query = useActivity(route.params.activityId);

  if (!query.currentData || query.error?.status === 404) {
    return (
      <Screen title="Activity">
        <QueryState query={query} skeleton={<Skeleton count={1} withPhoto />} />
      </Screen>
    );
  }

  const activity = { ...query.currentData, status: getCurrentStatus(query.currentData, now) };
  const footer = isStaff ? <StaffBar activity={activity} /> : <SignupBar activity={activity} now={now} />;
  return (
    <DetailFrame activity={activity} footer={footer}>
      <OfflineBanner updatedAt={query.fulfilledTimeStamp} />
      <ActivitySummary activity={activity} now={now} />
      <ActivityFacts activity={activity} now={now} />
      {activity.description !== '' && (
        <Section title="About">
          <Card>
            <AppText selectable>{activity.description}</AppText>
          </Card>
        </Section>
      )}
      <MeetingPointSection meetingPoint={activity.meetingPoint} />
      {isStaff && <ManageSection activity={activity} />}
    </DetailFrame>
  );
}
