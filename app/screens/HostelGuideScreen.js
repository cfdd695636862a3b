import DateTimeField from '../components/form/DateTimeField';
import { getNextKeyProps, getSubmitKeyProps } from '../components/form/returnKeyProps';
import TextField from '../components/form/TextField';
import FormSection from '../components/hostelForm/FormSection';
import GuideSectionsField from '../components/hostelForm/GuideSectionsField';
import HostelFormScreen from '../components/hostelForm/HostelFormScreen';
import Section from '../components/Section';

const FIELD_NAMES = ['wifiName', 'wifiPassword', 'checkoutTime', 'guideSections'];

export default function HostelGuideScreen() {
  return (
    <HostelFormScreen title="House guide" fieldNames={FIELD_NAMES}>
      {(form) => (
        <>
          <FormSection title="The essentials">
            <TextField
              form={form}
              name="wifiName"
              label="Wi-Fi name"
              icon="wifi"
              type="verbatim"
              {...getNextKeyProps(form, 'wifiPassword')}
            />
            <TextField
              form={form}
              name="wifiPassword"
              label="Wi-Fi password"
              hint="Only your guests and staff can see it."
              icon="key-outline"
              type="verbatim"
              autoComplete="off"
              {...getSubmitKeyProps(form)}
            />
            <DateTimeField form={form} name="checkoutTime" label="Check-out time" mode="time" clearable />
          </FormSection>
          <Section title="What else do guests ask?">
            <GuideSectionsField form={form} />
          </Section>
        </>
      )}
    </HostelFormScreen>
  );
}
