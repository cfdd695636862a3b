import { useState } from 'react';
import { useController } from 'react-hook-form';
import PickerButton from '../form/PickerButton';
import HostelSheet from '../Modal/HostelSheet';

/** The searchable hostel drop-down, bound to the form field `hostelId`. */
export default function HostelField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'hostelId' });
  const [hostelLabel, setHostelLabel] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  function selectHostel({ id, name, city }) {
    field.onChange(id);
    form.clearErrors('password');
    setHostelLabel(`${name}, ${city}`);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label="Hostel"
        icon="bunk-bed-outline"
        placeholder="Choose your hostel"
        valueLabel={hostelLabel}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HostelSheet selectedId={field.value} onSelect={selectHostel} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
