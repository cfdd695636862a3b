import { getNextKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import LocationField from '../map/LocationField';

/** `cityKeyProps` are the return key props of City, the last of these fields. */
export default function NameAndAddressFields({ form, cityKeyProps }) {
  function fillCity({ city }) {
    if (city) form.setValue('city', city, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Hostel name"
        icon="home-variant-outline"
        autoCapitalize="words"
        {...getNextKeyProps(form, 'address')}
      />
      <LocationField
        form={form}
        label="Address"
        addressName="address"
        latName="lat"
        lngName="lng"
        isHostelAddress
        onPick={fillCity}
        {...getNextKeyProps(form, 'city')}
      />
      <TextField
        form={form}
        name="city"
        label="City"
        hint="Guests find you by name and city."
        icon="city-variant-outline"
        autoCapitalize="words"
        {...cityKeyProps}
      />
    </>
  );
}
