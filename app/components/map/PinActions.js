import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { PLACE_CATEGORY_STYLES } from '../../constants/map';
import { useLinks } from '../../hooks/useLinks';
import { useSession } from '../../hooks/useSession';
import Button from '../Button';
import Row from '../Row';

/** The buttons under a pin's details. "Show on map" appears when `onShowOnMap` is set. */
export default function PinActions({ pin, onShowOnMap }) {
  const navigation = useNavigation();
  const { isStaff } = useSession();
  const { openDirections } = useLinks();
  const secondaryActions = [
    onShowOnMap && { label: 'Show on map', icon: 'map-outline', onPress: onShowOnMap },
    pin.category === 'activity' && {
      label: 'View activity',
      onPress: () => navigation.navigate('ActivityDetail', { activityId: pin.id }),
    },
    isStaff &&
      pin.category in PLACE_CATEGORY_STYLES && {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('PlaceEditor', { placeId: pin.id }),
      },
  ].filter(Boolean);

  return (
    <Row wrap>
      {secondaryActions.map((action) => (
        <Button key={action.label} variant="secondary" compact style={styles.button} {...action} />
      ))}
      <Button
        label="Directions"
        icon="directions"
        compact
        style={styles.button}
        onPress={() => openDirections({ lat: pin.lat, lng: pin.lng, label: pin.name })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 10 } });
