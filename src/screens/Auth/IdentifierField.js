import FormTextField from '../../components/form/FormTextField';

export default function IdentifierField(props) {
  return (
    <FormTextField
      name="identifier"
      label="Mobile number or e-mail"
      kind="email"
      icon="account-outline"
      autoComplete="username"
      {...props}
    />
  );
}
