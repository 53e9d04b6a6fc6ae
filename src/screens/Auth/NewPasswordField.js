import FormTextField from '../../components/form/FormTextField';

/** Validate it with `newPasswordSchema`. */
export default function NewPasswordField({ name = 'password', label = 'New password' }) {
  return (
    <FormTextField
      name={name}
      label={label}
      kind="password"
      autoComplete="new-password"
      hint="At least 8 characters."
    />
  );
}
