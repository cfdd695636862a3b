import TextField from '../form/TextField';

export default function CurrentPasswordField(fieldProps) {
  return (
    <TextField
      name="password"
      label="Password"
      type="password"
      autoComplete="current-password"
      {...fieldProps}
    />
  );
}
