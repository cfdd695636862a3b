import { blockedWordSchema } from '@bunkside/rules/safety.js';
import { useAppForm } from '../../hooks/useAppForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { safetyApi } from '../../services/api/safetyApi';
import Button from '../Button';
import Card from '../Card';
import TextField from '../form/TextField';

export default function BlockedWordForm() {
  const [addBlockedWord] = safetyApi.useAddBlockedWordMutation();
  const form = useAppForm({
    schema: blockedWordSchema,
    defaultValues: { word: '' },
    async onSubmit({ word }) {
      await addBlockedWord(word).unwrap();
      form.reset();
    },
  });
  useLeaveGuard(form.hasUnsavedChanges);
  return (
    <Card>
      <TextField
        form={form}
        name="word"
        label="Word or phrase"
        type="verbatim"
        icon="chat-remove-outline"
        hint="Whole words only: “rat” doesn’t block “pirate”. Capitals and accents don’t matter."
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
      <Button label="Block this word" compact busy={form.isSaving} onPress={form.submit} />
    </Card>
  );
}
