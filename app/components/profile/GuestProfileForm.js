import { COUNTRIES, formatCountry } from '@bunkside/rules/countries.js';
import { INTERESTS, MAX_DESTINATIONS, MAX_INTERESTS } from '@bunkside/rules/interests.js';
import { destinationField, guestProfileSchema, interestField } from '@bunkside/rules/profiles.js';
import { useProfileForm } from '../../hooks/useProfileForm';
import Button from '../Button';
import Card from '../Card';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';
import Screen from '../Screen';
import Section from '../Section';
import AvatarField from './AvatarField';
import TagField, { commitTagDraft } from './TagField';

const COUNTRY_OPTIONS = [
  { value: null, label: 'Not shown' },
  ...COUNTRIES.map(({ code, otherNames }) => ({
    value: code,
    label: formatCountry(code),
    keywords: otherNames.join(' '),
  })),
];
const TAG_FIELDS = [
  {
    name: 'interests',
    max: MAX_INTERESTS,
    itemField: interestField,
    options: INTERESTS,
    title: 'Interests',
    inputLabel: 'Add your own',
    placeholder: 'Like street art',
    icon: 'heart-outline',
  },
  {
    name: 'destinations',
    max: MAX_DESTINATIONS,
    itemField: destinationField,
    title: 'Next destinations',
    inputLabel: 'Add a destination',
    placeholder: 'A city or country',
    icon: 'map-marker-outline',
  },
];

export default function GuestProfileForm({ me }) {
  const form = useProfileForm({
    schema: guestProfileSchema,
    defaultValues: { ...me, email: me.email ?? '', drafts: { interests: '', destinations: '' } },
  });

  function handleSave() {
    if (TAG_FIELDS.every((tagField) => commitTagDraft(form, tagField))) form.submit();
  }

  return (
    <Screen
      title="Edit profile"
      subtitle="What guests and staff here see"
      footer={<Button label="Save" busy={form.isSaving} onPress={handleSave} />}
    >
      <Card>
        <AvatarField form={form} personId={me.id} personName={me.displayName} />
        <TextField
          form={form}
          name="displayName"
          label="Name"
          icon="account-outline"
          autoCapitalize="words"
        />
        <SelectField form={form} name="country" label="Home country" icon="earth" options={COUNTRY_OPTIONS} />
      </Card>
      {TAG_FIELDS.map((tagField) => (
        <TagField key={tagField.name} form={form} {...tagField} />
      ))}
      <Section title="Private">
        <Card>
          <TextField
            form={form}
            name="email"
            label="Email (optional)"
            type="email"
            hint="Only you and staff see this. It’s for emails about your activities."
          />
          <ToggleField
            form={form}
            name="hidden"
            label="Hide me from Who’s here"
            hint="Staff still see you. Your messages still open your profile."
          />
        </Card>
      </Section>
    </Screen>
  );
}
