import AccessControls from '../components/access/AccessControls';
import JoinCodeCard from '../components/access/JoinCodeCard';
import Notice from '../components/Notice';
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
            {!settings.listed && (
              <Notice
                tone="danger"
                icon="eye-off-outline"
                title="New guests can’t join"
                message="The people who run Bunkside have unlisted your hostel. Contact them to put it back. Current guests stay in."
              />
            )}
            <JoinCodeCard hostelName={settings.hostelName} joinUrl={settings.joinUrl} />
            <AccessControls hostelId={hostelId} settings={settings} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
