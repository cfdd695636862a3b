import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import Toggle from './Toggle';

export default function ToggleField({ form, name, ...toggleProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <Toggle value={Boolean(field.value)} onChange={field.onChange} {...toggleProps} />
    </FieldFrame>
  );
}
