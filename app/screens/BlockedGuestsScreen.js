import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import BlockedGuestRow from '../components/safety/BlockedGuestRow';
import Screen from '../components/Screen';
import { safetyApi } from '../services/api/safetyApi';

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
      <Card padded={false}>
        {guests.map((guest) => (
          <BlockedGuestRow key={guest.id} guest={guest} />
        ))}
      </Card>
    </>
  );
}

export default function BlockedGuestsScreen() {
  const query = safetyApi.useGetBlockedGuestsQuery();
  return (
    <Screen title="Blocked guests" updatedAt={query.fulfilledTimeStamp}>
      <QueryState query={query}>{renderBlockedGuests}</QueryState>
    </Screen>
  );
}
