import { formatCoordinates } from '@bunkside/rules/coordinates.js';
import { containsLink, parseLocationText } from '@bunkside/rules/locationText.js';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { ZOOM } from '../../constants/map';
import { useHostel } from '../../hooks/useHostel';
import Button from '../Button';
import FieldFrame from '../form/FieldFrame';
import Input from '../form/Input';
import { LINK_WITHOUT_COORDINATES_MESSAGE } from '../map/locationTexts';
import MapCanvas from '../map/MapCanvas';
import MapHint from '../map/MapHint';
import { createPointerMarker } from '../map/PointerMarker';
import Notice from '../Notice';
import Sheet from './Sheet';

const COORDINATES_LABEL = 'Coordinates or maps link';
const COORDINATES_HELP =
  'In Google Maps or Apple Maps, press and hold the spot (right-click on a computer). Copy the two numbers and paste them below.';
const INVALID_MESSAGE = 'Enter coordinates like 51.5080, -0.1281, or a link that has them';

/** Sets a pin by a press on the map or from pasted text. Mount it only while it is open. */
export default function PinPickerSheet({ availability, initialPin, onConfirm, onClose }) {
  const { data: hostel } = useHostel();
  const [text, setText] = useState(initialPin ? formatCoordinates(initialPin) : '');
  const [camera, setCamera] = useState(() => createCamera(initialPin ?? hostel));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pin = parseLocationText(text);
  const hasMap = availability.status === 'ready';
  const isInvalid = isSubmitted && !pin;
  const errorMessage = containsLink(text) ? LINK_WITHOUT_COORDINATES_MESSAGE : INVALID_MESSAGE;

  function handleTextChange(changedText) {
    setText(changedText);
    const changedPin = parseLocationText(changedText);
    if (changedPin) setCamera(createCamera(changedPin));
  }

  function handleMapPress(point) {
    Keyboard.dismiss();
    setText(formatCoordinates(point));
  }

  function confirmPin() {
    setIsSubmitted(true);
    if (!pin) return;
    onConfirm(pin);
    onClose();
  }

  const footer = <Button label="Use this pin" onPress={confirmPin} />;
  return (
    <Sheet visible title="Set the pin" scrollable={!hasMap} footer={footer} onClose={onClose}>
      {hasMap && (
        <View style={styles.map}>
          <MapCanvas
            availability={availability}
            camera={camera ?? availability.config.defaultCamera}
            markers={pin ? [createPointerMarker('pin', pin)] : []}
            onPress={handleMapPress}
            onLongPress={handleMapPress}
            style={StyleSheet.absoluteFill}
          />
          <MapHint icon="gesture-tap" message="Tap the map to place the pin" />
        </View>
      )}
      {!hasMap && <Notice title="Where to find coordinates" message={COORDINATES_HELP} />}
      <FieldFrame label={COORDINATES_LABEL} error={isInvalid && errorMessage} style={hasMap && styles.field}>
        <Input
          label={COORDINATES_LABEL}
          icon="crosshairs-gps"
          placeholder="Like 51.5080, -0.1281"
          value={text}
          isInvalid={isInvalid}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="done"
          // An invalid value keeps the focus.
          submitBehavior="submit"
          onChangeText={handleTextChange}
          onSubmitEditing={confirmPin}
        />
      </FieldFrame>
    </Sheet>
  );
}

function createCamera(point) {
  return point ? { lat: point.lat, lng: point.lng, zoom: ZOOM.street } : null;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', paddingTop: SPACING.sm },
  field: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
