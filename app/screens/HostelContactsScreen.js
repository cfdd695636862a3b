import ContactFields from '../components/hostelForm/ContactFields';
import FormSection from '../components/hostelForm/FormSection';
import HostelFormScreen from '../components/hostelForm/HostelFormScreen';

const FIELD_NAMES = ['phones', 'emails', 'website'];

export default function HostelContactsScreen() {
  return (
    <HostelFormScreen title="Contacts" fieldNames={FIELD_NAMES}>
      {(form) => (
        <FormSection title="How guests reach you">
          <ContactFields form={form} />
        </FormSection>
      )}
    </HostelFormScreen>
  );
}
