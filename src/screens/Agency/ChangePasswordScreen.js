import * as v from 'valibot';

import { changePassword } from '../../api/auth';
import ActionBar from '../../components/ActionBar';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import Screen from '../../components/Screen';
import { showToast } from '../../utils/toast';
import { newPasswordSchema, passwordSchema } from '../../utils/validation';
import NewPasswordField from '../Auth/NewPasswordField';

const SCHEMA = v.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export default function ChangePasswordScreen({ navigation }) {
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: SCHEMA,
    async onSubmit(passwords) {
      await changePassword(passwords);
      showToast('Password changed');
      navigation.goBack();
    },
  });

  return (
    <Screen
      title="Change password"
      footer={
        <ActionBar
          title="Save password"
          note="This signs you out on your other phones."
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <FormCard title="Password" icon="lock-outline">
          <FormTextField name="currentPassword" label="Current password" kind="password" />
          <NewPasswordField name="newPassword" />
        </FormCard>
      </Form>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
