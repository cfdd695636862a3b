import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { revealInvalidFields } from '../components/form/InvalidFieldScroller';
import { showToast } from '../services/toast';
import { useAction } from './useAction';

/**
 * Returns react-hook-form's form, plus `submit`, `isSaving`, `hasUnsavedChanges` and `pickDirtyValues`.
 * `onSubmit` receives the values cast by `schema`. When it rejects with an API error, the form keeps its
 * values, shows a toast, and shows `error.fields` beside the fields.
 */
export function useAppForm({ schema, defaultValues, context, onSubmit }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues, context });

  const { submitCount } = form.formState;
  useEffect(() => {
    if (submitCount > 0) revealInvalidFields();
  }, [submitCount]);

  async function saveValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      for (const [path, message] of Object.entries(error.fields ?? {})) form.setError(path, { message });
      throw error;
    }
  }

  function pickDirtyValues(values) {
    return Object.fromEntries(Object.entries(values).filter(([name]) => form.getFieldState(name).isDirty));
  }

  const [submit, isSaving] = useAction(() =>
    form.handleSubmit(saveValues, () => showToast('Check the highlighted fields'))(),
  );
  return {
    ...form,
    pickDirtyValues,
    submit,
    isSaving,
    hasUnsavedChanges: form.formState.isDirty && !isSaving,
  };
}
