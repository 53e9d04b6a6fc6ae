import * as v from 'valibot';

import { requestResetCode, resetPassword, useStartSession } from '../../api/auth';
import ActionBar from '../../components/ActionBar';
import Card from '../../components/Card';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import useForm from '../../components/form/useForm';
import Screen from '../../components/Screen';
import { newPasswordSchema } from '../../utils/validation';
import CodeCard from './CodeCard';
import NewPasswordField from './NewPasswordField';
import { AUTH_MESSAGES, codeSchema } from './schemas';

const SCHEMA = v.object({ code: codeSchema, password: newPasswordSchema });

export default function ResetPasswordScreen({ route }) {
  const { identifier } = route.params;
  const startSession = useStartSession();
  const form = useForm({
    initialValues: { code: '', password: '' },
    schema: SCHEMA,
    messages: AUTH_MESSAGES,
    onSubmit: async values => startSession(await resetPassword({ identifier, ...values })),
  });

  return (
    <Screen
      title="Set a new password"
      footer={
        <ActionBar
          title="Save and sign in"
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <CodeCard
          message={`If ${identifier} has an account, we sent a code to its mobile number.`}
          onResend={() => requestResetCode({ identifier })}
        />
        <Card>
          <NewPasswordField />
        </Card>
      </Form>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
