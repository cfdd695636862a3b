import { pickChangedValues } from '@bunkside/rules/changedValues.js';
import { hostelSchema } from '@bunkside/rules/hostels.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppForm } from '../../hooks/useAppForm';
import { useHostel } from '../../hooks/useHostel';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveHostel } from '../../hooks/useSaveHostel';
import { showToast } from '../../services/toast';
import Button from '../Button';
import QueryState from '../QueryState';
import Screen from '../Screen';

/** A screen that edits the hostel's `fieldNames`. `children` is a function of the form. */
export default function HostelFormScreen({ title, ...formProps }) {
  const hostelQuery = useHostel();
  if (hostelQuery.data) return <HostelForm title={title} hostel={hostelQuery.data} {...formProps} />;
  return (
    <Screen title={title}>
      <QueryState query={hostelQuery} />
    </Screen>
  );
}

function HostelForm({ title, hostel, fieldNames, children }) {
  const navigation = useNavigation();
  // Changes are measured against the values at mount, so that a colleague's later edit is not reverted.
  const [baseHostel] = useState(hostel);
  const saveHostel = useSaveHostel(baseHostel);
  const initialValues = Object.fromEntries(fieldNames.map((name) => [name, baseHostel[name]]));
  const schema = hostelSchema.pick(fieldNames);
  const form = useAppForm({
    schema,
    defaultValues: initialValues,
    async onSubmit(values) {
      const isSaved = await saveHostel(pickChangedValues(values, schema.cast(initialValues)));
      if (!isSaved) return;
      showToast('Saved');
      navigation.goBack();
    },
  });
  useLeaveGuard(form.hasUnsavedChanges);

  return (
    <Screen title={title} footer={<Button label="Save" busy={form.isSaving} onPress={form.submit} />}>
      {children(form)}
    </Screen>
  );
}
