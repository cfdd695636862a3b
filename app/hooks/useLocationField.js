import { areCoordinatesValid } from '@bunkside/rules/coordinates.js';
import { containsLink, parseLocationText, removeLinks } from '@bunkside/rules/locationText.js';
import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { geocodeApi } from '../services/api/geocodeApi';

/** TextInput has no paste event, so any edit but one keystroke at the end of the text counts as a paste. */
function isPaste(previousText, text) {
  return text.slice(0, -1) !== previousText && previousText.slice(0, -1) !== text;
}

/**
 * Binds an address and its pin to three paths of `form`. While the input contains a link, the address in
 * `form` is `{ linkText }` instead of a string. Every text schema rejects that, so no form saves a link.
 */
export function useLocationField({ form, addressName, latName, lngName, hasGeocoder, onPick }) {
  const address = useController({ control: form.control, name: addressName });
  const lat = useController({ control: form.control, name: latName });
  const lng = useController({ control: form.control, name: lngName });
  // The pin has no input of its own, so a submit with no pin focuses the address above it.
  useImperativeHandle(lat.field.ref, () => ({ focus: () => form.setFocus(addressName) }));
  const [getNearestAddresses] = geocodeApi.useLazyGetNearestAddressesQuery();
  const [isEditedSincePinSet, setIsEditedSincePinSet] = useState(false);
  const coordinates = { lat: lat.field.value, lng: lng.field.value };
  const { linkText } = address.field.value;
  const text = linkText ?? address.field.value;
  // Text typed for a pin that was set without an address describes that pin, so it does not make it stale.
  const [wasPinSetWithAddress, setWasPinSetWithAddress] = useState(text !== '');

  async function fillEmptyAddress(point) {
    if (!hasGeocoder || form.getValues(addressName)) return;
    const { data: [nearest] = [], isSuccess } = await getNearestAddresses({ lat: point.lat, lng: point.lng });
    if (isSuccess && nearest && !form.getValues(addressName)) {
      address.field.onChange(nearest.address ?? nearest.label);
      setWasPinSetWithAddress(true);
    }
  }

  function setLocation(location, addressText) {
    address.field.onChange(addressText);
    lat.field.onChange(location.lat);
    lng.field.onChange(location.lng);
    setIsEditedSincePinSet(false);
    setWasPinSetWithAddress(addressText !== '');
    onPick?.(location);
    fillEmptyAddress(location);
  }

  /** Applies a result of parseLocationText. Its name replaces an earlier address, but not one just typed. */
  function applyParsedLocation(location) {
    const typedText = isEditedSincePinSet ? location.remainingText : '';
    setLocation(location, typedText || location.name || location.remainingText);
  }

  function changeText(changedText) {
    // Typed coordinates are not applied at once, because "38.7, -9" parses before the rest is typed.
    const pastedLocation = isPaste(text, changedText) && parseLocationText(changedText);
    if (pastedLocation) {
      applyParsedLocation(pastedLocation);
      return;
    }
    address.field.onChange(containsLink(changedText) ? { linkText: changedText } : changedText);
    setIsEditedSincePinSet(true);
  }

  /** Moves the pin and keeps the address, without any link or coordinates in it. */
  function setPin(location) {
    const keptText = parseLocationText(text)?.remainingText ?? removeLinks(text);
    setLocation(location, keptText || location.name || '');
  }

  return {
    text,
    inputRef: address.field.ref,
    addressError: address.fieldState.error?.message,
    hasLink: Boolean(linkText),
    pin: areCoordinatesValid(coordinates) ? coordinates : null,
    hasPinError: lat.fieldState.invalid || lng.fieldState.invalid,
    isEditedSincePinSet,
    isPinStale: Boolean(linkText) || (isEditedSincePinSet && wasPinSetWithAddress),
    changeText,
    applyParsedLocation,
    selectResult: (result) => setLocation(result, result.label),
    setPin,
  };
}
