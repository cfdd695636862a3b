import { MAX_CONTACTS_PER_TYPE } from '@bunkside/rules/hostels.js';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../Button';
import FieldFrame from '../form/FieldFrame';
import Input from '../form/Input';
import IconButton from '../IconButton';

/** A reorderable list of strings bound to `form`. It shows at least one row; other props go to each Input. */
export default function ContactListField({ form, name, label, icon, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const contacts = value.length > 0 ? value : [''];
  const hasMultipleRows = contacts.length > 1;
  const firstInvalidIndex = contacts.findIndex((contact, index) => error?.[index]);
  const itemName = label.toLowerCase();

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
            ref={index === Math.max(0, firstInvalidIndex) ? ref : undefined}
            label={`${label} ${index + 1}`}
            icon={hasMultipleRows ? undefined : icon}
            value={contact}
            autoFocus={index > 0 && contact === ''}
            isInvalid={Boolean(error?.[index])}
            trailing={hasMultipleRows && renderRowButtons(index)}
            onChangeText={(text) => replaceContacts(index, 1, [text])}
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
