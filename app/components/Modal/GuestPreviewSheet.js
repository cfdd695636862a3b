import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { guestApi } from '../../services/api/guestApi';
import EmptyState from '../EmptyState';
import GreetButton from '../profile/GreetButton';
import GuestDetails from '../profile/GuestDetails';
import QueryState from '../QueryState';
import GuestSafetyActions from '../safety/GuestSafetyActions';
import StaffSafetyActions from '../safety/StaffSafetyActions';
import Skeleton from '../Skeleton';
import ReportSheet from './ReportSheet';
import Sheet from './Sheet';

/** A guest's profile with the viewer's safety actions. It is open while `guestId` is set. */
export default function GuestPreviewSheet({ guestId, onClose }) {
  return guestId ? <OpenPreviewSheet key={guestId} guestId={guestId} onClose={onClose} /> : null;
}

/** Falls back on the cached guest list, so that the sheet opens at once and offline. */
function useGuest(guestId) {
  const query = guestApi.useGetGuestQuery(guestId);
  const { data: guests } = guestApi.endpoints.getGuests.useQueryState();
  return { ...query, currentData: query.currentData ?? guests?.find(({ id }) => id === guestId) };
}

function OpenPreviewSheet({ guestId, onClose }) {
  const session = useSession();
  const query = useGuest(guestId);
  const [isReporting, setIsReporting] = useState(false);
  const isUnavailable = query.error?.status === 404;
  const guest = query.currentData;

  function renderActions() {
    if (isUnavailable || !guest || guestId === session.id) return null;
    if (session.isStaff) return <StaffSafetyActions guest={guest} onRemoved={onClose} />;
    return (
      <>
        <GreetButton displayName={guest.displayName} onPress={onClose} />
        <GuestSafetyActions guest={guest} onReport={() => setIsReporting(true)} onBlocked={onClose} />
      </>
    );
  }

  if (isReporting) return <ReportSheet guestId={guestId} onClose={() => setIsReporting(false)} />;
  return (
    <Sheet visible title="Guest profile" footer={renderActions()} onClose={onClose}>
      {isUnavailable ? (
        <EmptyState
          icon="bag-suitcase-outline"
          tone="muted"
          title="No profile to show"
          message="This guest may have moved on."
        />
      ) : (
        <QueryState query={query} skeleton={<Skeleton count={2} />}>
          {() => <GuestDetails guest={guest} />}
        </QueryState>
      )}
    </Sheet>
  );
}
