import { areCoordinatesValid } from '@bunkside/rules/coordinates.js';
import { parseCoordinates } from '@bunkside/rules/parseCoordinates.js';
import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { geocodeApi } from '../services/api/geocodeApi';

/** Binds an address and its pin to three paths of `form`. */
export function useLocationField({ form, addressName, latName, lngName }) {
  const address = useController({ control: form.control, name: addressName });
  const lat = useController({ control: form.control, name: latName });
  const lng = useController({ control: form.control, name: lngName });
  // The pin has no input of its own, so a submit with no pin focuses the address above it.
  useImperativeHandle(lat.field.ref, () => ({ focus: () => form.setFocus(addressName) }));
  const [getNearestAddresses] = geocodeApi.useLazyGetNearestAddressesQuery();
  // The text typed since the pin was last set.
  const [searchText, setSearchText] = useState('');
  const coordinates = { lat: lat.field.value, lng: lng.field.value };

  function setCoordinates(point) {
    lat.field.onChange(point.lat);
    lng.field.onChange(point.lng);
    setSearchText('');
  }

  function changeAddress(text) {
    address.field.onChange(text);
    setSearchText(text.trim());
  }

  function selectResult(result) {
    address.field.onChange(result.label);
    setCoordinates(result);
  }

  /** Fills an empty address with the nearest one. A typed address is kept. */
  async function setPin(point) {
    setCoordinates(point);
    if (parseCoordinates(searchText)) address.field.onChange('');
    if (form.getValues(addressName)) return;
    const { data: [nearest] = [], isSuccess } = await getNearestAddresses(point);
    if (isSuccess && nearest && !form.getValues(addressName)) {
      address.field.onChange(nearest.address ?? nearest.label);
    }
  }

  return {
    pin: areCoordinatesValid(coordinates) ? coordinates : null,
    hasPinError: lat.fieldState.invalid || lng.fieldState.invalid,
    searchText,
    changeAddress,
    selectResult,
    setPin,
  };
}
