import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Notice from '../Notice';

function describePin({ hasPin, isAtHostel, isStale }) {
  if (!hasPin) return { tone: 'muted', icon: 'map-marker-off-outline', title: 'No pin yet' };
  if (isStale) {
    const title = isAtHostel ? 'The pin is still at the hostel' : 'The pin hasn’t moved';
    return { tone: 'warning', icon: 'alert-circle-outline', title };
  }
  return { tone: 'primary', icon: 'map-marker-outline', title: isAtHostel ? 'Pin at the hostel' : 'Pin set' };
}

/** One line that states where the pin is. `isStale` means that the address was edited after the pin was set. */
export default function PinStatus({ hasPin, isAtHostel, isStale }) {
  const { tone, icon, title } = describePin({ hasPin, isAtHostel, isStale });
  useAnnouncement(title);
  return (
    <View aria-live="polite">
      <Notice tone={tone} icon={icon} title={title} style={styles.notice} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { alignItems: 'center', paddingVertical: SPACING.sm } });
