import { staffProfileSchema } from '@bunkside/rules/profiles.js';
import { useProfileForm } from '../../hooks/useProfileForm';
import Button from '../Button';
import Card from '../Card';
import TextField from '../form/TextField';
import Screen from '../Screen';
import AvatarField from './AvatarField';

export default function StaffProfileForm({ me }) {
  const form = useProfileForm({ schema: staffProfileSchema, defaultValues: me });
  return (
    <Screen title="Edit profile" footer={<Button label="Save" busy={form.isSaving} onPress={form.submit} />}>
      <Card>
        <AvatarField form={form} personId={me.id} personName={me.name} hint="Guests see this in the chat." />
        <TextField
          form={form}
          name="name"
          label="Name"
          icon="account-outline"
          autoCapitalize="words"
          hint="Guests see this in the chat, with a Staff badge."
          onSubmitEditing={form.submit}
        />
      </Card>
    </Screen>
  );
}
