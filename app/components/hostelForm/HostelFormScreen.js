import { pickChangedValues } from '@bunkside/rules/changedValues.js';
import { hostelSchema } from '@bunkside/rules/hostels.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppForm } from '../../hooks/useAppForm';
import { useHostel } from '../../hooks/useHostel';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { hostelApi } from '../../services/api/hostelApi';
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
  const [updateHostel] = hostelApi.useUpdateHostelMutation();
  // Changes are measured against the values at mount, so that a colleague's later edit is not reverted.
  const [initialValues] = useState(() => Object.fromEntries(fieldNames.map((name) => [name, hostel[name]])));
  const schema = hostelSchema.pick(fieldNames);
  const form = useAppForm({
    schema,
    defaultValues: initialValues,
    async onSubmit(values) {
      await updateHostel({
        hostelId: hostel.id,
        changes: pickChangedValues(values, schema.cast(initialValues)),
      }).unwrap();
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
