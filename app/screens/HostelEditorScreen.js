import { StyleSheet } from 'react-native';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import Section from '../components/Section';
import { SPACING } from '../constants/layout';
import { useSession } from '../hooks/useSession';

const STAFF_ROWS = [
  {
    routeName: 'HostelDetails',
    icon: 'home-variant-outline',
    title: 'Name and address',
    subtitle: 'Also the cover photo, time zone and currency',
  },
  {
    routeName: 'HostelContacts',
    icon: 'phone-outline',
    title: 'Contacts',
    subtitle: 'Phone numbers, emails and website',
  },
  {
    routeName: 'HostelLinks',
    icon: 'bunk-bed-outline',
    title: 'Reservations and reviews',
    subtitle: 'Your links, offer and promo code',
  },
  {
    routeName: 'HostelGuide',
    icon: 'book-open-outline',
    title: 'House guide',
    subtitle: 'Wi-Fi, check-out and house rules',
  },
];
const OWNER_ROWS = [
  {
    routeName: 'GuestAccess',
    icon: 'qrcode',
    title: 'Guest access',
    subtitle: 'The guest password and reception poster',
  },
  {
    routeName: 'Insights',
    icon: 'chart-bar',
    title: 'Insights',
    subtitle: 'How many guests join and stay longer',
  },
];

export default function HostelEditorScreen({ navigation }) {
  const { isOwner } = useSession();

  function renderRows(rows) {
    return (
      <Card padded={false} style={styles.card}>
        {rows.map(({ routeName, ...rowProps }) => (
          <ListRow key={routeName} onPress={() => navigation.navigate(routeName)} {...rowProps} />
        ))}
      </Card>
    );
  }

  return (
    <Screen title="Edit hostel" subtitle="Guests see changes at once">
      <Section title="On the Info tab">{renderRows(STAFF_ROWS)}</Section>
      {isOwner && <Section title="Owner only">{renderRows(OWNER_ROWS)}</Section>}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
