import TextField from '../form/TextField';
import ContactListField from './ContactListField';

export default function ContactFields({ form }) {
  return (
    <>
      <ContactListField
        form={form}
        name="phones"
        label="Phone"
        icon="phone-outline"
        inputMode="tel"
        placeholder="With the country code"
      />
      <ContactListField
        form={form}
        name="emails"
        label="Email"
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField form={form} name="website" label="Website" type="url" />
    </>
  );
}
