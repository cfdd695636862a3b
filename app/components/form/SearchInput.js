import IconButton from '../IconButton';
import Input from './Input';

export default function SearchInput({ label, value, onChangeText, ...inputProps }) {
  const clearButton = (
    <IconButton icon="close-circle" label="Clear search" variant="plain" onPress={() => onChangeText('')} />
  );
  return (
    <Input
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
      {...inputProps}
    />
  );
}
