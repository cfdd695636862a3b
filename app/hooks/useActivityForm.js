import { activityFormSchema, buildActivityBody, buildActivityChanges } from '@bunkside/rules/activityForm.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { activityApi } from '../services/api/activityApi';
import { generateRandomId } from '../services/randomId';
import { showToast } from '../services/toast';
import { useAppForm } from './useAppForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useUpdateActivity } from './useUpdateActivity';

const FORM_NAMES_BY_API_NAME = { startAt: 'startTime', endAt: 'endTime' };

function renameErrorFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, message]) => [FORM_NAMES_BY_API_NAME[name] ?? name, message]),
  );
}

/** Returns the editor's form. It updates `activity`, or creates a new one when `activity` is undefined. */
export function useActivityForm({ activity, defaultValues }) {
  const navigation = useNavigation();
  const [createActivity] = activityApi.useCreateActivityMutation();
  const updateActivity = useUpdateActivity();
  const [clientId] = useState(() => generateRandomId());
  // `defaultValues` follows live updates. Comparing with it would send a colleague's changes back reverted.
  const [initialValues] = useState(defaultValues);

  async function saveNewActivity(values) {
    const { id, status } = await createActivity({ ...buildActivityBody(values), clientId }).unwrap();
    showToast(status === 'draft' ? 'Saved to Drafts' : 'Published');
    navigation.replace('ActivityDetail', { activityId: id });
  }

  async function saveChanges(values) {
    const changes = buildActivityChanges(initialValues, values);
    const isSaved = Object.keys(changes).length === 0 || (await updateActivity(activity, changes));
    if (isSaved) navigation.goBack();
  }

  async function saveValues(values) {
    try {
      await (activity ? saveChanges(values) : saveNewActivity(values));
    } catch (error) {
      throw error.fields ? { ...error, fields: renameErrorFields(error.fields) } : error;
    }
  }

  const form = useAppForm({
    schema: activityFormSchema,
    defaultValues: initialValues,
    onSubmit: saveValues,
  });
  useLeaveGuard(form.hasUnsavedChanges);
  return form;
}
