import { matchesSearch } from '@bunkside/rules/text.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import SelectSheet from '../Modal/SelectSheet';
import PickerButton from './PickerButton';

/** A searchable drop-down bound to `form`. `options` are `{ value, label, description?, keywords? }`. */
export default function SelectField({ form, name, label, options, ...buttonProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const selectedOption = options.find((option) => option.value === field.value);
  const isMatch = (option) => matchesSearch(query, [option.label, option.description, option.keywords]);

  function closeSheet() {
    setIsOpen(false);
    setQuery('');
  }

  return (
    <>
      <PickerButton
        label={label}
        valueLabel={selectedOption?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <SelectSheet
        visible={isOpen}
        title={label}
        options={query ? options.filter(isMatch) : options}
        selectedValue={field.value}
        query={query}
        onQueryChange={setQuery}
        onSelect={(option) => {
          field.onChange(option.value);
          closeSheet();
        }}
        onClose={closeSheet}
      />
    </>
  );
}
