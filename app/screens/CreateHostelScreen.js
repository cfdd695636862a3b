import { newHostelSchema } from '@bunkside/rules/hostels.js';
import NewGuestPasswordField from '../components/access/NewGuestPasswordField';
import Button from '../components/Button';
import { getNextKeyProps } from '../components/form/returnKeyProps';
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
import { useSessionMutation } from '../hooks/useSessionMutation';
import { hostelApi } from '../services/api/hostelApi';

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
  const form = useAppForm({
    schema: newHostelSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: useSessionMutation(hostelApi.endpoints.createHostel),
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
        <NameAndAddressFields form={form} cityKeyProps={getNextKeyProps(form, 'password')} />
        <RegionFields form={form} />
      </FormSection>
      <FormSection title="For your guests">
        <NewGuestPasswordField
          form={form}
          label="Guest password"
          {...getNextKeyProps(form, 'reservationUrl')}
        />
        <ReservationLinkField
          form={form}
          hint="Your booking page. Guests open it to extend their stay."
          {...getNextKeyProps(form, 'phones')}
        />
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
