import { usePlaceForm } from '../../hooks/usePlaceForm';
import Button from '../Button';
import Card from '../Card';
import { getNextKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';
import Screen from '../Screen';
import CategoryField from './CategoryField';
import LocationField from './LocationField';

export default function PlaceForm({ place }) {
  const { form, applySearchResult, confirmDelete, isDeleting } = usePlaceForm(place);
  const isNew = !place.id;
  return (
    <Screen
      title={isNew ? 'Add a place' : 'Edit place'}
      footer={<Button label={isNew ? 'Add to map' : 'Save'} busy={form.isSaving} onPress={form.submit} />}
    >
      <Card>
        <LocationField
          form={form}
          label="Address"
          searchHint="You can search by the place’s name too"
          addressName="address"
          latName="lat"
          lngName="lng"
          onPick={applySearchResult}
          {...getNextKeyProps(form, 'name')}
        />
      </Card>
      <Card>
        <TextField
          form={form}
          name="name"
          label="Name"
          icon="tag-outline"
          autoCapitalize="words"
          {...getNextKeyProps(form, 'note')}
        />
        <CategoryField form={form} />
        <TextField
          form={form}
          name="note"
          label="Note"
          hint="What you’d tell a guest at reception, in up to 300 characters"
          multiline
        />
        <ToggleField form={form} name="staffPick" label="Staff pick" hint="Gets a star on the map" />
      </Card>
      {!isNew && (
        <Button
          label="Delete place"
          icon="trash-can-outline"
          variant="danger"
          busy={isDeleting}
          onPress={confirmDelete}
        />
      )}
    </Screen>
  );
}
