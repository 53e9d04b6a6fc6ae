import { useState } from 'react';
import * as v from 'valibot';

import { useChangeUser, useInviteUser, useRemoveUser } from '../../api/agency';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import ChoiceRow from '../../components/ChoiceRow';
import ConfirmSheet from '../../components/ConfirmSheet';
import DetailRow from '../../components/DetailRow';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { formatMobile } from '../../utils/text';
import { createRequiredSchema, emailSchema, mobileSchema } from '../../utils/validation';
import { ROLES } from './roles';

const SCHEMA = v.object({
  name: createRequiredSchema('Enter their name.'),
  mobile: mobileSchema,
  email: emailSchema,
  role: v.string(),
});

const MESSAGES = {
  mobile_taken: 'This mobile number already has a Safardesk account.',
  email_taken: 'This e-mail address already has a Safardesk account.',
  team_full: 'Your agency has the most users that it can. Remove one first.',
};

function RemoveUserSheet({ user, onRemoved, onClose }) {
  const removeUser = useRemoveUser(user.id);
  return (
    <ConfirmSheet
      title={`Remove ${user.name}?`}
      message="They are signed out at once. Their bookings stay with your agency."
      confirmTitle="Remove"
      isDanger
      isLoading={removeUser.isPending}
      error={removeUser.error}
      onConfirm={() => removeUser.mutate(undefined, { onSuccess: onRemoved })}
      onClose={onClose}
    />
  );
}

/** Changes the user in its params, or invites a new one. */
export default function TeamUserScreen({ navigation, route }) {
  const user = route.params?.user;
  const inviteUser = useInviteUser();
  const changeUser = useChangeUser(user?.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useForm({
    initialValues: user ?? { name: '', mobile: '', email: '', role: 'staff' },
    schema: SCHEMA,
    messages: MESSAGES,
    async onSubmit(values) {
      await (user ? changeUser : inviteUser).mutateAsync(values);
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={user ? 'Edit user' : 'Add a user'}
      footer={
        <ActionBar
          title={user ? 'Save' : 'Send invitation'}
          note={!user && 'They set their own password with an SMS code.'}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <FormCard title="Details" icon="account-outline">
          <FormTextField name="name" label="Name" kind="name" />
          {user ? (
            <>
              <DetailRow label="Mobile number" value={formatMobile(user.mobile)} />
              <DetailRow label="E-mail" value={user.email} />
            </>
          ) : (
            <>
              <FormTextField name="mobile" label="Mobile number" kind="mobile" autoComplete="off" />
              <FormTextField name="email" label="E-mail" kind="email" autoComplete="off" />
            </>
          )}
        </FormCard>
        <SectionHeader title="Role" />
        <ListCard role="radiogroup" aria-label="Role">
          {['staff', 'corporate'].map(role => (
            <ChoiceRow
              key={role}
              title={ROLES[role].label}
              subtitle={ROLES[role].description}
              isSelected={role === form.values.role}
              onPress={() => form.setFieldValue('role', role)}
            />
          ))}
        </ListCard>
      </Form>
      {user && (
        <Button
          title="Remove user"
          icon="account-remove-outline"
          variant="secondary"
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <RemoveUserSheet
          user={user}
          onRemoved={() => navigation.goBack()}
          onClose={() => setIsRemoving(false)}
        />
      )}
      <DiscardGuard hasChanges={form.hasUnsavedChanges && !isRemoving} />
    </Screen>
  );
}
