import { formatCoordinates } from '@bunkside/rules/coordinates.js';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useHostel } from '../../hooks/useHostel';
import { useLocationField } from '../../hooks/useLocationField';
import { useMapAvailability } from '../../hooks/useMapAvailability';
import AppText from '../AppText';
import Button from '../Button';
import FieldFrame from '../form/FieldFrame';
import TextField from '../form/TextField';
import PinPickerSheet from '../Modal/PinPickerSheet';
import Row from '../Row';
import LocationSuggestions from './LocationSuggestions';
import MapPreview from './MapPreview';

function describePin({ pin, searchText, isAtHostel }) {
  if (!pin) return 'No pin yet';
  if (isAtHostel) return searchText ? 'The pin is still at the hostel' : 'Pin at the hostel';
  return searchText ? 'The pin hasn’t moved' : 'Pin set';
}

/**
 * An address with suggestions, and its pin. `onPick` receives the geocoder result that the user selects.
 * A pin at the hostel gets no map preview, unless the field edits the hostel's own address (`isHostelAddress`).
 */
export default function LocationField({
  form,
  label,
  hint,
  addressName,
  latName,
  lngName,
  isHostelAddress,
  onPick,
}) {
  const location = useLocationField({ form, addressName, latName, lngName });
  const { pin, searchText } = location;
  const availability = useMapAvailability();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: hostel } = useHostel();
  const isAtHostel = !isHostelAddress && pin !== null && pin.lat === hostel?.lat && pin.lng === hostel?.lng;

  function handleSelectResult(result) {
    Keyboard.dismiss();
    location.selectResult(result);
    onPick?.(result);
  }

  return (
    <View style={styles.field}>
      <TextField
        form={form}
        name={addressName}
        label={label}
        hint={hint}
        icon="map-search-outline"
        placeholder="Search or paste a link"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={location.changeAddress}
      />
      {searchText !== '' && (
        <LocationSuggestions
          text={searchText}
          onSelectResult={handleSelectResult}
          onSelectCoordinates={location.setPin}
        />
      )}
      <FieldFrame error={location.hasPinError && 'Set a pin, so that guests can get directions'}>
        {pin && !isAtHostel && <MapPreview {...pin} />}
        <Row>
          <View style={styles.status}>
            <AppText variant="small" weight="medium">
              {describePin({ pin, searchText, isAtHostel })}
            </AppText>
            <AppText variant="caption" color="muted">
              {pin ? formatCoordinates(pin) : 'Directions lead to the pin'}
            </AppText>
          </View>
          <Button
            label={pin ? 'Move pin' : 'Set pin'}
            icon="map-marker-outline"
            variant="secondary"
            compact
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
      </FieldFrame>
      {isPickerOpen && (
        <PinPickerSheet
          availability={availability}
          initialPin={pin}
          onConfirm={location.setPin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm }, status: { flex: 1 } });
