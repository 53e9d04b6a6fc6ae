import * as v from 'valibot';

import { registerAgency } from '../../api/auth';
import ActionBar from '../../components/ActionBar';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import Screen from '../../components/Screen';
import {
  createRequiredSchema,
  emailSchema,
  mobileSchema,
  newPasswordSchema,
} from '../../utils/validation';
import NewPasswordField from './NewPasswordField';

const SCHEMA = v.object({
  agencyName: createRequiredSchema('Enter your agency’s name.'),
  name: createRequiredSchema('Enter your name.'),
  mobile: mobileSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export default function RegisterScreen({ navigation }) {
  const form = useForm({
    initialValues: { agencyName: '', name: '', mobile: '', email: '', password: '' },
    schema: SCHEMA,
    async onSubmit(registration) {
      const { token, user } = await registerAgency(registration);
      navigation.navigate('VerifyCode', { token, mobile: user.mobile });
    },
  });

  return (
    <Screen
      title="Register your agency"
      footer={
        <ActionBar
          title="Send code"
          note="We’ll text a code to your mobile number."
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <FormCard title="Agency" icon="storefront-outline">
          <FormTextField
            name="agencyName"
            label="Agency name"
            kind="name"
            autoComplete="organization"
            hint="As it should appear on tickets and invoices."
          />
        </FormCard>
        <FormCard title="Owner" icon="account-outline">
          <FormTextField name="name" label="Your name" kind="name" autoComplete="name" />
          <FormTextField name="mobile" label="Mobile number" kind="mobile" />
          <FormTextField name="email" label="E-mail" kind="email" />
          <NewPasswordField label="Password" />
        </FormCard>
      </Form>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
