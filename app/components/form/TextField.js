import { useState } from 'react';
import { useController } from 'react-hook-form';
import IconButton from '../IconButton';
import FieldFrame from './FieldFrame';
import Input from './Input';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false };
const INPUT_PROPS_BY_TYPE = {
  email: { ...VERBATIM_PROPS, icon: 'email-outline', inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM_PROPS, icon: 'lock-outline' },
  url: { ...VERBATIM_PROPS, icon: 'link-variant', inputMode: 'url' },
  phone: { icon: 'phone-outline', inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  verbatim: VERBATIM_PROPS,
};

/** A text input bound to `form`. `type` is a key of INPUT_PROPS_BY_TYPE; other props go to the TextInput. */
export default function TextField({ form, name, label, hint, type, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
      variant="plain"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FieldFrame label={label} hint={hint} error={error?.message} style={style}>
      <Input
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        secureTextEntry={type === 'password' && !isRevealed}
        trailing={type === 'password' && revealButton}
        {...INPUT_PROPS_BY_TYPE[type]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
