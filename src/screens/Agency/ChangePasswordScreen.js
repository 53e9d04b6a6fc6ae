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
    <Screen title="Change password" footer={<ActionBar title="Save password" note="This signs you out on your other phones." isLoading={form.isSubmitting} onPress={form.submitForm} />}>
      <Form form={form}>
        <FormCard title="Password" icon="lock-outline">
          <FormTextField name="currentPassword" label="Current password" kind="password" />
          <FormTextField name="newPassword" label="New password" kind="password" autoComplete="new-password" hint="At least 8 characters." />
        </FormCard>
      </Form>
    </Screen>
  );
}
