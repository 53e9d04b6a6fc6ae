import { useState } from 'react';
import * as v from 'valibot';

import { useDeletion, useRequestDeletion, useWithdrawDeletion } from '../../api/agency';
import ActionBar from '../../components/ActionBar';
import ConfirmSheet from '../../components/ConfirmSheet';
import CustomerViewNotice from '../../components/CustomerViewNotice';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { TradeOnly } from '../../components/Price';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { CardsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import { formatIndiaTime } from '../../utils/dates';
import { showErrorToast } from '../../utils/toast';
import { passwordSchema } from '../../utils/validation';

const SCOPES = {
  agency: {
    title: 'Delete agency',
    removed:
      'Every user and their sign-in, travellers’ names and passport details, saved customers, your logo and all uploaded documents.',
    kept: 'The ledger and invoices, with your agency’s name, address, PAN and GSTIN, as the law requires.',
  },
  user: {
    title: 'Delete my account',
    removed: 'Your name, mobile number, e-mail address and sign-in.',
    kept: 'The bookings that you made, which belong to your agency.',
  },
};

const BLOCKERS = {
  open_trips: {
    icon: 'airplane-clock',
    title: 'Open trips',
    subtitle: 'They must be travelled, or cancelled and refunded',
  },
  open_deliveries: {
    icon: 'truck-outline',
    title: 'Forex and SIM requests',
    subtitle: 'They must be delivered or cancelled',
  },
  positive_balance: {
    icon: 'wallet-outline',
    title: 'Money in your balance',
    subtitle: 'We pay it out to your bank first',
  },
  negative_balance: {
    icon: 'wallet-outline',
    title: 'Credit to repay',
    subtitle: 'Top up until your balance is ₹0',
  },
  pending_payments: {
    icon: 'clock-outline',
    title: 'Pending payments',
    subtitle: 'A top-up or deposit has not settled',
  },
  open_cases: {
    icon: 'file-search-outline',
    title: 'A payment or booking under review',
    subtitle: 'We are checking it for you',
  },
};

const SCHEMA = v.object({ password: passwordSchema });

function PasswordSheet({ title, onClose }) {
  const requestDeletion = useRequestDeletion();
  const form = useForm({
    initialValues: { password: '' },
    schema: SCHEMA,
    async onSubmit(values) {
      await requestDeletion.mutateAsync(values);
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={`${title}?`}
      message="Once it has run, this can’t be undone."
      confirmTitle="Delete"
      isDanger
      isLoading={form.isSubmitting}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <Form form={form}>
        <FormTextField name="password" label="Your password" kind="password" />
      </Form>
    </ConfirmSheet>
  );
}

function DeletionDetails({ deletion: { scope, requestedAt, blockers } }) {
  const nextStep =
    blockers.length > 0 ? 'It runs by itself once these are closed.' : 'It is running now.';
  return (
    <>
      {Boolean(requestedAt) && (
        <Notice
          icon="clock-outline"
          title={`Deletion requested on ${formatIndiaTime(requestedAt, 'D MMM')}.`}
        >
          {nextStep}
        </Notice>
      )}
      {blockers.length > 0 && (
        <>
          <SectionHeader title={requestedAt ? 'Waiting for' : 'Deletion will wait for'} />
          <TradeOnly fallback={<CustomerViewNotice>This list is hidden.</CustomerViewNotice>}>
            <ListCard>
              {blockers.map(blocker => (
                <ListRow key={blocker} tone="warning" {...BLOCKERS[blocker]} />
              ))}
            </ListCard>
          </TradeOnly>
        </>
      )}
      <FormCard title="What we delete" icon="delete-outline">
        <Text>{SCOPES[scope].removed}</Text>
      </FormCard>
      <FormCard title="What we keep" icon="archive-outline">
        <Text>{SCOPES[scope].kept}</Text>
      </FormCard>
    </>
  );
}

export default function DeletionScreen() {
  const deletionQuery = useDeletion();
  const withdrawDeletion = useWithdrawDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = deletionQuery.data;
  const title = SCOPES[deletion?.scope]?.title;

  const footer = deletion?.requestedAt ? (
    <ActionBar
      title="Withdraw request"
      variant="secondary"
      isLoading={withdrawDeletion.isPending}
      onPress={() =>
        withdrawDeletion.mutate(undefined, { onError: error => showErrorToast(error) })
      }
    />
  ) : (
    <ActionBar title={title} variant="danger" onPress={() => setIsConfirming(true)} />
  );

  return (
    <Screen title="Delete my data" footer={deletion && footer} onRefresh={deletionQuery.refetch}>
      <QueryContent query={deletionQuery} skeleton={<CardsSkeleton cardCount={2} />}>
        {data => <DeletionDetails deletion={data} />}
      </QueryContent>
      {isConfirming && <PasswordSheet title={title} onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
