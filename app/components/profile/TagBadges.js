import { StyleSheet } from 'react-native';
import Badge from '../Badge';
import Row from '../Row';

/** Shows `interests`, then `destinations` with a pin icon. Renders nothing when both are empty. */
export default function TagBadges({ interests = [], destinations = [], tone = 'muted', centered = false }) {
  if (interests.length + destinations.length === 0) return null;
  return (
    <Row wrap style={[styles.row, centered && styles.centered]}>
      {interests.map((interest) => (
        <Badge key={interest} label={interest} tone={tone} />
      ))}
      {destinations.map((destination) => (
        <Badge key={destination} label={destination} icon="map-marker-outline" tone={tone} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 }, centered: { justifyContent: 'center' } });
