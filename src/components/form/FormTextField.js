import TextField from '../TextField';
import { useFormField } from './Form';

/** A <TextField> bound to the form value at `name`. `formatInput` rewrites text as it is typed. */
export default function FormTextField({ name, formatInput = text => text, ...props }) {
  const { value, error, setValue, markTouched, frameRef } = useFormField(name);

  return (
    <TextField
      value={value}
      error={error}
      frameRef={frameRef}
      onChangeText={text => setValue(formatInput(text))}
      onBlur={() => value !== '' && markTouched()}
      {...props}
    />
  );
}
