import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { copyText } from '../../services/clipboard';
import Card from '../Card';
import ListRow from '../ListRow';

function CopyRow({ icon, label, value }) {
  return (
    <ListRow
      icon={icon}
      tone="info"
      label={label}
      title={value}
      aria-label={`Copy ${label} ${value}`}
      actionIcon="content-copy"
      onPress={() => copyText(value, `${label} copied`)}
    />
  );
}

/** The Wi-Fi credentials and the check-out time. Renders nothing when none is set. */
export default function EssentialsCard({ hostel: { wifiName, wifiPassword, checkoutTime } }) {
  if (!wifiName && !wifiPassword && !checkoutTime) return null;
  return (
    <Card padded={false} style={styles.card}>
      {Boolean(wifiName) && <CopyRow icon="wifi" label="Wi-Fi name" value={wifiName} />}
      {Boolean(wifiPassword) && <CopyRow icon="key-outline" label="Wi-Fi password" value={wifiPassword} />}
      {Boolean(checkoutTime) && (
        <ListRow icon="clock-outline" tone="purple" label="Check-out" title={`By ${checkoutTime}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
