import PhotosField from '../components/form/PhotosField';
import { getSubmitKeyProps } from '../components/form/returnKeyProps';
import FormSection from '../components/hostelForm/FormSection';
import HostelFormScreen from '../components/hostelForm/HostelFormScreen';
import NameAndAddressFields from '../components/hostelForm/NameAndAddressFields';
import RegionFields from '../components/hostelForm/RegionFields';

const FIELD_NAMES = ['name', 'address', 'lat', 'lng', 'city', 'coverPhotoUrl', 'timezone', 'currency'];

export default function HostelDetailsScreen() {
  return (
    <HostelFormScreen title="Name and address" fieldNames={FIELD_NAMES}>
      {(form) => (
        <>
          <FormSection title="Your hostel">
            <NameAndAddressFields form={form} cityKeyProps={getSubmitKeyProps(form)} />
            <PhotosField
              form={form}
              name="coverPhotoUrl"
              label="Cover photo (optional)"
              hint="Shown at the top of Info. A wide photo works best."
              max={1}
            />
          </FormSection>
          <FormSection title="Time and money">
            <RegionFields form={form} />
          </FormSection>
        </>
      )}
    </HostelFormScreen>
  );
}
