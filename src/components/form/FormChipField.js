import ChipGroup from '../ChipGroup';
import FieldFrame from '../FieldFrame';
import { useFormField } from './Form';

/** A <ChipGroup> bound to the form value at `name`. */
export default function FormChipField({ name, label, isLabelHidden, options, hint }) {
  const { value, error, setValue, frameRef } = useFormField(name);

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      frameRef={frameRef}
    >
      <ChipGroup label={label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
