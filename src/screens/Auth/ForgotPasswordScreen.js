import * as v from 'valibot';

import { requestResetCode } from '../../api/auth';
import ActionBar from '../../components/ActionBar';
import Form from '../../components/form/Form';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import IdentifierField from './IdentifierField';
import { identifierSchema } from './schemas';

const SCHEMA = v.object({ identifier: identifierSchema });

export default function ForgotPasswordScreen({ navigation, route }) {
  const form = useForm({
    initialValues: { identifier: route.params?.identifier ?? '' },
    schema: SCHEMA,
    async onSubmit({ identifier }) {
      await requestResetCode({ identifier });
      navigation.navigate('ResetPassword', { identifier });
    },
  });

  return (
    <Screen
      title="Forgot password"
      footer={
        <ActionBar title="Send code" isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <Form form={form}>
        <FormCard title="Your account" icon="lock-reset">
          <Text color="textMuted">
            We’ll text a code to your account’s mobile number. If your agency has just added you,
            this is also how you set your first password.
          </Text>
          <IdentifierField onSubmitEditing={() => form.submitForm()} />
        </FormCard>
      </Form>
    </Screen>
  );
}
