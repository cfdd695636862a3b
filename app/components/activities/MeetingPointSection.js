import { StyleSheet } from 'react-native';
import { useLinks } from '../../hooks/useLinks';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconDisc from '../IconDisc';
import MapPreview from '../map/MapPreview';
import Row from '../Row';
import Section from '../Section';

export default function MeetingPointSection({ meetingPoint }) {
  const { openDirections } = useLinks();
  return (
    <Section title="Meeting point">
      <Card>
        <Row gap="md">
          <IconDisc icon="map-marker-outline" />
          <AppText selectable weight="medium" style={styles.label}>
            {meetingPoint.label}
          </AppText>
        </Row>
        <MapPreview lat={meetingPoint.lat} lng={meetingPoint.lng} />
        <Button
          compact
          label="Directions"
          icon="directions"
          variant="secondary"
          onPress={() => openDirections(meetingPoint)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
