import { getDomain } from '@bunkside/rules/httpsUrl.js';
import { buildPhoneUrl } from '@bunkside/rules/phone.js';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useLinks } from '../../hooks/useLinks';
import { openDeviceApp } from '../../services/links';
import Card from '../Card';
import ListRow from '../ListRow';
import DirectionsTile from './DirectionsTile';

function buildEmailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export default function ContactCard({ hostel: { name, address, lat, lng, phones, emails, website } }) {
  const { openDirections, openInAppBrowser } = useLinks();
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        icon="map-marker-outline"
        label="Address"
        title={address}
        trailing={<DirectionsTile onPress={() => openDirections({ lat, lng, label: name })} />}
      />
      {phones.map((phone) => (
        <ListRow
          key={phone}
          icon="phone-outline"
          label="Phone"
          title={phone}
          onPress={() => openDeviceApp(buildPhoneUrl(phone))}
        />
      ))}
      {emails.map((email) => (
        <ListRow
          key={email}
          icon="email-outline"
          label="Email"
          title={email}
          onPress={() => openDeviceApp(buildEmailUrl(email))}
        />
      ))}
      {Boolean(website) && (
        <ListRow
          icon="web"
          label="Website"
          title={getDomain(website)}
          onPress={() => openInAppBrowser(website)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
