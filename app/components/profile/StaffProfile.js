import { formatCount } from '@bunkside/rules/text.js';
import { useNavigation } from '@react-navigation/native';
import { useQueueCounts } from '../../hooks/useQueueCounts';
import { useSession } from '../../hooks/useSession';
import Badge from '../Badge';
import Card from '../Card';
import ListRow from '../ListRow';
import Section from '../Section';
import AccountRows from '../staff/AccountRows';
import CountedIcon from './CountedIcon';
import ProfileCard from './ProfileCard';
import ProfileHeading from './ProfileHeading';

const OWNER_ROWS = [
  {
    routeName: 'GuestAccess',
    icon: 'qrcode',
    title: 'Guest access',
    subtitle: 'Password, QR poster and approval',
  },
  {
    routeName: 'StaffManagement',
    icon: 'badge-account-outline',
    title: 'Staff',
    subtitle: 'Invite and remove your team',
  },
  { routeName: 'Insights', icon: 'chart-bar', title: 'Insights', subtitle: 'Guests, extensions and takings' },
];

export default function StaffProfile({ me }) {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const { waitingCount, reportCount } = useQueueCounts();
  return (
    <>
      <ProfileCard>
        <ProfileHeading id={me.id} name={me.name} photoUrl={me.photoUrl} subtitle={me.email}>
          <Badge label={isOwner ? 'Owner' : 'Staff'} icon="check-decagram" />
        </ProfileHeading>
      </ProfileCard>
      <Section title="Reception">
        <Card padded={false}>
          <ListRow
            leading={<CountedIcon icon="account-group-outline" count={waitingCount} />}
            title="Guests"
            subtitle={
              waitingCount > 0 ? `${waitingCount} waiting to be let in` : 'Who’s in and who leaves today'
            }
            onPress={() => navigation.navigate('GuestDesk')}
          />
          <ListRow
            leading={<CountedIcon icon="flag-outline" count={reportCount} />}
            title="Reports"
            subtitle={
              reportCount > 0
                ? `${formatCount(reportCount, 'report')} to look at`
                : 'What guests have flagged'
            }
            onPress={() => navigation.navigate('Reports')}
          />
          <ListRow
            icon="chat-remove-outline"
            title="Blocked words"
            subtitle="Keep them out of the chat"
            onPress={() => navigation.navigate('BlockedWords')}
          />
        </Card>
      </Section>
      {isOwner && (
        <Section title="Your hostel">
          <Card padded={false}>
            {OWNER_ROWS.map(({ routeName, ...rowProps }) => (
              <ListRow key={routeName} onPress={() => navigation.navigate(routeName)} {...rowProps} />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Account">
        <AccountRows />
      </Section>
    </>
  );
}
