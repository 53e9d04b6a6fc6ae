import FormTextField from './FormTextField';

/** Inserts the slashes that a number pad lacks. Text with other separators is left as it is. */
function insertSlashes(text) {
  return text.replace(/^(\d{2})(\d+)$/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}

/** A date that is typed, such as a date of birth. Validate it with `typedDateSchema`. */
export default function FormDateField(props) {
  return (
    <FormTextField kind="number" placeholder="DD/MM/YYYY" formatInput={insertSlashes} {...props} />
  );
}
