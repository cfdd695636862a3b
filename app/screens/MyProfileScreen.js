import AboutSection from '../components/profile/AboutSection';
import GuestProfile from '../components/profile/GuestProfile';
import StaffProfile from '../components/profile/StaffProfile';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useHostel } from '../hooks/useHostel';
import { useMe } from '../hooks/useMe';

export default function MyProfileScreen() {
  const query = useMe();
  const { data: hostel } = useHostel();
  return (
    <Screen isTab title="Profile" subtitle={hostel?.name} updatedAt={query.fulfilledTimeStamp}>
      <QueryState query={query}>
        {(me) => (me.role === 'guest' ? <GuestProfile me={me} /> : <StaffProfile me={me} />)}
      </QueryState>
      <AboutSection />
    </Screen>
  );
}
