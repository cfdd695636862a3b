import { MAX_GUEST_PASSWORD_LENGTH, MIN_GUEST_PASSWORD_LENGTH } from '@bunkside/rules/guestPassword.js';
import { newHostelSchema } from '@bunkside/rules/hostels.js';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import TextField from '../components/form/TextField';
import ContactFields from '../components/hostelForm/ContactFields';
import FormSection from '../components/hostelForm/FormSection';
import NameAndAddressFields from '../components/hostelForm/NameAndAddressFields';
import RegionFields from '../components/hostelForm/RegionFields';
import ReservationLinkField from '../components/hostelForm/ReservationLinkField';
import Screen from '../components/Screen';
import Section from '../components/Section';
import AccountRows from '../components/staff/AccountRows';
import InviteCodeRow from '../components/staff/InviteCodeRow';
import { useAppForm } from '../hooks/useAppForm';
import { hostelApi } from '../services/api/hostelApi';
import { startSession } from '../store/sessionSlice';

const DEFAULT_VALUES = {
  name: '',
  address: '',
  lat: null,
  lng: null,
  city: '',
  timezone: null,
  currency: null,
  password: '',
  reservationUrl: '',
  phones: [],
  emails: [],
  website: '',
};

export default function CreateHostelScreen() {
  const dispatch = useDispatch();
  const [createHostel] = hostelApi.useCreateHostelMutation();
  const form = useAppForm({
    schema: newHostelSchema,
    defaultValues: DEFAULT_VALUES,
    async onSubmit(values) {
      const { token } = await createHostel(values).unwrap();
      dispatch(startSession({ token }));
    },
  });

  return (
    <Screen
      hideBack
      title="Create your hostel"
      subtitle="You can change all of this later"
      footer={<Button label="Create hostel" busy={form.isSaving} onPress={form.submit} />}
    >
      <InviteCodeRow />
      <FormSection title="Your hostel">
        <NameAndAddressFields form={form} />
        <RegionFields form={form} />
      </FormSection>
      <FormSection title="For your guests">
        <TextField
          form={form}
          name="password"
          label="Guest password"
          hint={`You give it to guests at check-in. ${MIN_GUEST_PASSWORD_LENGTH} to ${MAX_GUEST_PASSWORD_LENGTH} characters.`}
          icon="key-outline"
          type="verbatim"
          autoComplete="off"
        />
        <ReservationLinkField form={form} hint="Your booking page. Guests open it to extend their stay." />
      </FormSection>
      <FormSection title="Contacts (optional)">
        <ContactFields form={form} />
      </FormSection>
      <Section title="Your account">
        <AccountRows />
      </Section>
    </Screen>
  );
}
