import { useState } from 'react';
import EmptyState from '../components/EmptyState';
import ReportSheet from '../components/Modal/ReportSheet';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import BlockedGuestCard from '../components/safety/BlockedGuestCard';
import Screen from '../components/Screen';
import { safetyApi } from '../services/api/safetyApi';

export default function BlockedGuestsScreen() {
  const query = safetyApi.useGetBlockedGuestsQuery();
  const [reportedGuestId, setReportedGuestId] = useState(null);

  function renderBlockedGuests(guests) {
    if (guests.length === 0) {
      return (
        <EmptyState
          icon="account-heart-outline"
          title="Nobody is blocked"
          message="If someone bothers you, tap their picture in the chat and choose Block."
        />
      );
    }
    return (
      <>
        <Notice
          icon="eye-off-outline"
          message="You don’t see each other’s messages or profiles. We haven’t told them."
        />
        {guests.map((guest) => (
          <BlockedGuestCard key={guest.id} guest={guest} onReport={() => setReportedGuestId(guest.id)} />
        ))}
      </>
    );
  }

  return (
    <Screen title="Blocked guests" updatedAt={query.fulfilledTimeStamp}>
      <QueryState query={query}>{renderBlockedGuests}</QueryState>
      {reportedGuestId && <ReportSheet guestId={reportedGuestId} onClose={() => setReportedGuestId(null)} />}
    </Screen>
  );
}
