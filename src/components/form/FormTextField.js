import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import TextField from '../TextField';
import { useFormField } from './Form';

/** A <TextField> bound to the form value at `name`. `formatInput` rewrites text as it is typed. */
export default function FormTextField({ name, formatInput = text => text, ...props }) {
  const { value, error, setValue, markTouched, reveal, frameRef } = useFormField(name);
  const [isFocused, setIsFocused] = useState(false);
  const revealField = useEffectEvent(reveal);

  // KeyboardAvoidingView shrinks the body but does not scroll it, which can hide this field.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealField());
    return () => subscription.remove();
  }, [isFocused]);

  function handleBlur() {
    setIsFocused(false);
    if (value !== '') {
      markTouched();
    }
  }

  return (
    <TextField
      value={value}
      error={error}
      frameRef={frameRef}
      onChangeText={text => setValue(formatInput(text))}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      {...props}
    />
  );
}
