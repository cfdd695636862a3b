import { pickPlaceChanges, placeSchema } from '@bunkside/rules/places.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { placeApi } from '../services/api/placeApi';
import { confirmAction } from '../services/confirm';
import { generateRandomId } from '../services/randomId';
import { showToast } from '../services/toast';
import { useAction } from './useAction';
import { useAppForm } from './useAppForm';
import { useLeaveGuard } from './useLeaveGuard';

function createFormValues({
  name = '',
  category = null,
  lat = null,
  lng = null,
  address,
  note = '',
  staffPick = false,
}) {
  return { name, category, lat, lng, address: address ?? '', note, staffPick };
}

/** `place` is a saved place, or the initial values of a new one. */
export function usePlaceForm(place) {
  const navigation = useNavigation();
  const [clientId] = useState(() => generateRandomId());
  const [createPlace] = placeApi.useCreatePlaceMutation();
  const [updatePlace] = placeApi.useUpdatePlaceMutation();
  const [deletePlace] = placeApi.useDeletePlaceMutation();
  const returnToMap = (pinId) => navigation.popTo('Home', { screen: 'Map', params: { pinId } });

  async function savePlace(values) {
    const request = place.id
      ? updatePlace({ id: place.id, ...pickPlaceChanges(place, values) })
      : createPlace({ ...values, clientId });
    const savedPlace = await request.unwrap();
    returnToMap(savedPlace.id);
  }

  const form = useAppForm({
    schema: placeSchema,
    defaultValues: createFormValues(place),
    onSubmit: savePlace,
  });

  const [confirmDelete, isDeleting] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${place.name}?`,
      message: 'It will disappear from every guest’s map.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deletePlace(place.id).unwrap();
    showToast('Place deleted');
    returnToMap();
  });
  useLeaveGuard(form.hasUnsavedChanges && !isDeleting);

  /** Takes the street address of a geocoder or link `result`, and its name and category where those are empty. */
  function applySearchResult(result) {
    const options = { shouldDirty: true, shouldValidate: true };
    if (result.address) form.setValue('address', result.address, options);
    for (const name of ['name', 'category']) {
      if (result[name] && !form.getValues(name)) form.setValue(name, result[name], options);
    }
  }

  return { form, applySearchResult, confirmDelete, isDeleting };
}
