import { includesTag, isSameTag } from '@bunkside/rules/interests.js';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import FieldFrame from '../form/FieldFrame';
import TextField from '../form/TextField';
import IconButton from '../IconButton';
import Row from '../Row';
import Section from '../Section';

function formatLimitMessage(max) {
  return `You can have up to ${max}. Remove one first.`;
}

/** Moves the comma-separated tags at `drafts.<name>` into the list `name`. Sets an error and returns false if invalid. */
export function commitTagDraft(form, { name, max, itemField }) {
  const draftName = `drafts.${name}`;
  const [tags, draft] = form.getValues([name, draftName]);
  if (draft.trim() === '') return true;
  try {
    const nextTags = [...tags];
    for (const text of draft.split(/[,，、]/).filter((part) => part.trim() !== '')) {
      const tag = itemField.validateSync(text);
      if (!includesTag(nextTags, tag)) nextTags.push(tag);
    }
    if (nextTags.length > max) throw new Error(formatLimitMessage(max));
    form.setValue(name, nextTags, { shouldDirty: true });
    form.resetField(draftName);
    return true;
  } catch ({ message }) {
    form.setError(draftName, { message }, { shouldFocus: true });
    return false;
  }
}

/** A list of at most `max` tags: chips for `options`, and an input for others. `form` also holds `drafts.<name>`. */
export default function TagField({
  form,
  name,
  max,
  itemField,
  title,
  inputLabel,
  placeholder,
  icon,
  hint,
  options = [],
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const tags = field.value;
  const customTags = tags.filter((tag) => !includesTag(options, tag));
  const addDraft = () => commitTagDraft(form, { name, max, itemField });

  function toggleTag(tag) {
    if (includesTag(tags, tag)) field.onChange(tags.filter((other) => !isSameTag(other, tag)));
    else if (tags.length < max) field.onChange([...tags, tag]);
    else showToast(formatLimitMessage(max));
  }

  return (
    <Section
      title={title}
      action={<AppText variant="caption" color="muted">{`${tags.length} of ${max}`}</AppText>}
    >
      <Card>
        {options.length + tags.length > 0 && (
          <FieldFrame error={fieldState.error?.message}>
            <Row wrap style={styles.chips}>
              {options.map((tag) => (
                <Chip
                  key={tag}
                  label={tag}
                  variant="choice"
                  selected={includesTag(tags, tag)}
                  onPress={() => toggleTag(tag)}
                />
              ))}
              {customTags.map((tag) => (
                <Chip
                  key={tag}
                  label={tag}
                  aria-label={`Remove ${tag}`}
                  icon="close"
                  variant="choice"
                  selected
                  onPress={() => toggleTag(tag)}
                />
              ))}
            </Row>
          </FieldFrame>
        )}
        <TextField
          form={form}
          name={`drafts.${name}`}
          label={inputLabel}
          placeholder={placeholder}
          icon={icon}
          hint={hint}
          enterKeyHint="done"
          onSubmitEditing={addDraft}
          trailing={<IconButton icon="plus" label={`Add to ${title.toLowerCase()}`} onPress={addDraft} />}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
