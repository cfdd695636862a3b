import { formatCoordinates } from '@bunkside/rules/coordinates.js';
import { parseLocationText } from '@bunkside/rules/locationText.js';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useHostel } from '../../hooks/useHostel';
import { useLocationField } from '../../hooks/useLocationField';
import { useMapAvailability } from '../../hooks/useMapAvailability';
import AppText from '../AppText';
import Button from '../Button';
import FieldFrame from '../form/FieldFrame';
import Input from '../form/Input';
import PinPickerSheet from '../Modal/PinPickerSheet';
import Row from '../Row';
import LocationSuggestions from './LocationSuggestions';
import { LINK_WITHOUT_COORDINATES_MESSAGE } from './locationTexts';
import MapPreview from './MapPreview';
import PinStatus from './PinStatus';

const NO_GEOCODER_HINT =
  'Type it, then set the pin. Pasting coordinates or a full maps link sets it for you.';

function getLinkError(text) {
  return parseLocationText(text)
    ? 'Tap “Put the pin here” to use this link'
    : LINK_WITHOUT_COORDINATES_MESSAGE;
}

/**
 * An address with suggestions, and its pin. `onPick` receives each geocoder result or parsed location that
 * sets the pin. `searchHint` shows only when the server has a geocoder. Other props go to the Input.
 * A pin at the hostel gets no map preview, unless the field edits the hostel's own address (`isHostelAddress`).
 */
export default function LocationField({
  form,
  label,
  searchHint,
  addressName,
  latName,
  lngName,
  isHostelAddress,
  onPick,
  ...inputProps
}) {
  const availability = useMapAvailability();
  const { hasGeocoder } = availability;
  const { inputRef, text, pin, isEditedSincePinSet, ...location } = useLocationField({
    form,
    addressName,
    latName,
    lngName,
    hasGeocoder,
    onPick,
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: hostel } = useHostel();
  const isAtHostel = !isHostelAddress && pin !== null && pin.lat === hostel?.lat && pin.lng === hostel?.lng;

  function handleSelectResult(result) {
    Keyboard.dismiss();
    location.selectResult(result);
  }

  return (
    <View style={styles.field}>
      <FieldFrame
        label={label}
        hint={hasGeocoder ? searchHint : NO_GEOCODER_HINT}
        error={location.hasLink ? getLinkError(text) : location.addressError}
      >
        {/* Above the input, where neither the keyboard nor the sticky bar covers it during typing. */}
        <PinStatus hasPin={pin !== null} isAtHostel={isAtHostel} isStale={location.isPinStale} />
        <Input
          ref={inputRef}
          label={label}
          icon={hasGeocoder ? 'map-search-outline' : 'map-outline'}
          placeholder={hasGeocoder ? 'Search or paste a link' : 'Type or paste a link'}
          value={text}
          isInvalid={location.hasLink || Boolean(location.addressError)}
          autoComplete="off"
          autoCorrect={false}
          onChangeText={location.changeText}
          {...inputProps}
        />
      </FieldFrame>
      {isEditedSincePinSet && text.trim() !== '' && (
        <LocationSuggestions
          text={text.trim()}
          hasGeocoder={hasGeocoder}
          onSelectResult={handleSelectResult}
          onSelectParsedLocation={location.applyParsedLocation}
        />
      )}
      <FieldFrame error={location.hasPinError && 'Set a pin, so that guests can get directions'}>
        {pin && !isAtHostel && <MapPreview {...pin} />}
        <Row>
          <View style={styles.pinDetails}>
            <AppText variant="caption" color="muted">
              Directions lead to the pin
            </AppText>
            {pin && (
              <AppText variant="caption" weight="medium">
                {formatCoordinates(pin)}
              </AppText>
            )}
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

const styles = StyleSheet.create({ field: { gap: SPACING.sm }, pinDetails: { flex: 1 } });
