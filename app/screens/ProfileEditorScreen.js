import GuestProfileForm from '../components/profile/GuestProfileForm';
import StaffProfileForm from '../components/profile/StaffProfileForm';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useMe } from '../hooks/useMe';

export default function ProfileEditorScreen() {
  const query = useMe();
  const me = query.currentData;
  if (!me) {
    return (
      <Screen title="Edit profile">
        <QueryState query={query} />
      </Screen>
    );
  }
  return me.role === 'guest' ? <GuestProfileForm me={me} /> : <StaffProfileForm me={me} />;
}
