import { getDatePart } from '@bunkside/rules/time.js';
import ContactCard from '../components/info/ContactCard';
import EssentialsCard from '../components/info/EssentialsCard';
import GuideSection from '../components/info/GuideSection';
import InfoBackdrop, { useBackdropHeight } from '../components/info/InfoBackdrop';
import NextActivitySection from '../components/info/NextActivitySection';
import ReservationSummaryCard from '../components/info/ReservationSummaryCard';
import ReviewInvitation from '../components/info/ReviewInvitation';
import SetupCard from '../components/info/SetupCard';
import StayCard from '../components/info/StayCard';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { useHostel } from '../hooks/useHostel';
import { useHostelNow } from '../hooks/useHostelNow';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useMe } from '../hooks/useMe';
import { useSession } from '../hooks/useSession';

export default function InfoScreen({ navigation }) {
  const { isStaff, isOwner } = useSession();
  const hostelQuery = useHostel();
  const meQuery = useMe();
  const now = useHostelNow();
  const today = getDatePart(now);
  const backdropHeight = useBackdropHeight();
  const isCompact = useIsShortWindow();
  const { name = 'Info', city, coverPhotoUrl, reviewUrl } = hostelQuery.data ?? {};
  const editAction = {
    icon: 'pencil-outline',
    label: 'Edit hostel',
    onPress: () => navigation.navigate('HostelEditor'),
  };
  const reviewInvitation = !isStaff && meQuery.data && (
    <ReviewInvitation reviewUrl={reviewUrl} stay={meQuery.data} today={today} />
  );

  return (
    <Screen
      isTab
      title={name}
      subtitle={city && (isStaff ? city : `Welcome to ${city}`)}
      actions={[isStaff && editAction]}
      backdrop={<InfoBackdrop photoUrl={coverPhotoUrl} height={backdropHeight} />}
      extraHeight={backdropHeight}
    >
      <QueryState query={hostelQuery}>
        {(hostel) => (
          <>
            {isOwner && <SetupCard hostel={hostel} />}
            {isStaff ? (
              <ReservationSummaryCard hostel={hostel} today={today} />
            ) : (
              <QueryState query={meQuery} skeleton={<Skeleton count={1} />}>
                {(stay) => <StayCard hostel={hostel} stay={stay} today={today} compact={isCompact} />}
              </QueryState>
            )}
            {!isCompact && reviewInvitation}
            <ContactCard hostel={hostel} />
            {isCompact && reviewInvitation}
            <EssentialsCard hostel={hostel} />
            <NextActivitySection now={now} />
            <GuideSection sections={hostel.guideSections} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
