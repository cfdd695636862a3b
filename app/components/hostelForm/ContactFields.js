import { Platform } from 'react-native';
import { getSubmitKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import ContactListField from './ContactListField';

// The iOS phone pad has no space, hyphen or parentheses.
const PHONE_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' });

export default function ContactFields({ form }) {
  return (
    <>
      <ContactListField
        form={form}
        name="phones"
        nextName="emails"
        label="Phone"
        icon="phone-outline"
        keyboardType={PHONE_KEYBOARD_TYPE}
        placeholder="With the country code"
      />
      <ContactListField
        form={form}
        name="emails"
        nextName="website"
        label="Email"
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField form={form} name="website" label="Website" type="url" {...getSubmitKeyProps(form)} />
    </>
  );
}
