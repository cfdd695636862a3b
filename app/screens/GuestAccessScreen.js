import AccessControls from '../components/access/AccessControls';
import JoinCodeCard from '../components/access/JoinCodeCard';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { useSession } from '../hooks/useSession';
import { accessApi } from '../services/api/accessApi';

export default function GuestAccessScreen() {
  const { hostelId } = useSession();
  const settingsQuery = accessApi.useGetAccessSettingsQuery(hostelId);
  return (
    <Screen title="Guest access" updatedAt={settingsQuery.fulfilledTimeStamp}>
      <QueryState query={settingsQuery} skeleton={<Skeleton count={2} withPhoto />}>
        {(settings) => (
          <>
            <JoinCodeCard hostelName={settings.hostelName} joinUrl={settings.joinUrl} />
            <AccessControls hostelId={hostelId} settings={settings} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
