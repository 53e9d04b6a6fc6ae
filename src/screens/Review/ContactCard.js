import FormTextField from '../../components/form/FormTextField';
import FormCard from '../../components/FormCard';

export default function ContactCard() {
  return (
    <FormCard title="Contact" icon="phone-outline">
      <FormTextField name="contact.mobile" label="Mobile number" kind="mobile" />
      <FormTextField
        name="contact.email"
        label="E-mail"
        kind="email"
        hint="The supplier sends delays and changes here."
      />
    </FormCard>
  );
}
