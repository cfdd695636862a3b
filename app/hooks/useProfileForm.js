import { useNavigation } from '@react-navigation/native';
import { meApi } from '../services/api/meApi';
import { showToast } from '../services/toast';
import { useAppForm } from './useAppForm';
import { useLeaveGuard } from './useLeaveGuard';

/** Returns the form of the profile editor. It saves the changed fields of `schema` and goes back. */
export function useProfileForm({ schema, defaultValues }) {
  const navigation = useNavigation();
  const [updateMe] = meApi.useUpdateMeMutation();
  const form = useAppForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await updateMe(form.pickDirtyValues(values)).unwrap();
      showToast('Profile saved');
      navigation.goBack();
    },
  });
  useLeaveGuard(form.hasUnsavedChanges);
  return form;
}
