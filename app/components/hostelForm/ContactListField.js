import { MAX_CONTACTS_PER_TYPE } from '@bunkside/rules/hostels.js';
import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../Button';
import FieldFrame from '../form/FieldFrame';
import Input from '../form/Input';
import IconButton from '../IconButton';

/**
 * A reorderable list of strings bound to `form`. It shows at least one row; other props go to each Input.
 * The return key moves to the next row, and from the last row to the field `nextName`.
 */
export default function ContactListField({ form, name, nextName, label, icon, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const contacts = value.length > 0 ? value : [''];
  const hasMultipleRows = contacts.length > 1;
  const firstInvalidIndex = contacts.findIndex((contact, index) => error?.[index]);
  const itemName = label.toLowerCase();
  const inputRefs = useRef([]);
  useImperativeHandle(ref, () => ({
    focus: () => inputRefs.current[Math.max(0, firstInvalidIndex)].focus(),
  }));

  function focusNextInput(index) {
    if (index < contacts.length - 1) inputRefs.current[index + 1].focus();
    else form.setFocus(nextName);
  }

  function replaceContacts(startIndex, count, replacements) {
    onChange([...contacts.slice(0, startIndex), ...replacements, ...contacts.slice(startIndex + count)]);
  }

  function renderRowButtons(index) {
    return (
      <View style={styles.rowButtons}>
        {index > 0 && (
          <IconButton
            icon="arrow-up"
            label={`Move ${itemName} ${index + 1} up`}
            variant="plain"
            onPress={() => replaceContacts(index - 1, 2, [contacts[index], contacts[index - 1]])}
          />
        )}
        <IconButton
          icon="close"
          label={`Remove ${itemName} ${index + 1}`}
          variant="plain"
          onPress={() => replaceContacts(index, 1, [])}
        />
      </View>
    );
  }

  return (
    <FieldFrame label={label} error={error?.message}>
      {contacts.map((contact, index) => (
        <FieldFrame key={index} error={error?.[index]?.message}>
          <Input
            ref={(input) => {
              inputRefs.current[index] = input;
            }}
            label={`${label} ${index + 1}`}
            icon={hasMultipleRows ? undefined : icon}
            value={contact}
            autoFocus={index > 0 && contact === ''}
            isInvalid={Boolean(error?.[index])}
            trailing={hasMultipleRows && renderRowButtons(index)}
            onChangeText={(text) => replaceContacts(index, 1, [text])}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => focusNextInput(index)}
            {...inputProps}
          />
        </FieldFrame>
      ))}
      {contacts.at(-1) !== '' && contacts.length < MAX_CONTACTS_PER_TYPE && (
        <Button
          label={`Add another ${itemName}`}
          icon="plus"
          variant="text"
          compact
          style={styles.addButton}
          onPress={() => onChange([...contacts, ''])}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rowButtons: { flexDirection: 'row' },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
