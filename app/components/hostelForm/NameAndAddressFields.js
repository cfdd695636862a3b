import TextField from '../form/TextField';
import LocationField from '../map/LocationField';

export default function NameAndAddressFields({ form }) {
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
      />
      <LocationField
        form={form}
        label="Address"
        addressName="address"
        latName="lat"
        lngName="lng"
        isHostelAddress
        onPick={fillCity}
      />
      <TextField
        form={form}
        name="city"
        label="City"
        hint="Guests find you by name and city."
        icon="city-variant-outline"
        autoCapitalize="words"
      />
    </>
  );
}
