import { useEffect } from 'react';
import * as v from 'valibot';

import { resendRegistrationCode, useStartSession, verifyRegistration } from '../../api/auth';
import ActionBar from '../../components/ActionBar';
import Form from '../../components/form/Form';
import useForm from '../../components/form/useForm';
import Screen from '../../components/Screen';
import { formatMobile } from '../../utils/text';
import CodeCard from './CodeCard';
import { AUTH_MESSAGES, CODE_LENGTH, codeSchema } from './schemas';

const SCHEMA = v.object({ code: codeSchema });

const MESSAGES = {
  ...AUTH_MESSAGES,
  invalid_fields: 'We couldn’t create your account.',
  mobile_taken: 'This mobile number already has an account. Go back and sign in.',
  email_taken: 'That e-mail address already has an account. Go back and use another, or sign in.',
};

export default function VerifyCodeScreen({ route }) {
  const { token, mobile } = route.params;
  const startSession = useStartSession();
  const form = useForm({
    initialValues: { code: '' },
    schema: SCHEMA,
    messages: MESSAGES,
    // The fields that the server can refuse here are on the previous screen.
    mapFieldPath: () => 'code',
    onSubmit: async ({ code }) => startSession(await verifyRegistration({ token, code })),
  });
  const { submitForm } = form;
  const isCodeComplete = form.values.code.length === CODE_LENGTH;

  useEffect(() => {
    if (isCodeComplete) {
      submitForm();
    }
  }, [isCodeComplete, submitForm]);

  return (
    <Screen
      title="Verify your mobile"
      footer={<ActionBar title="Verify" isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Form form={form}>
        <CodeCard
          message={`We sent it to ${formatMobile(mobile)}.\nIt is valid for 5 minutes.`}
          onResend={() => resendRegistrationCode({ token })}
        />
      </Form>
    </Screen>
  );
}
