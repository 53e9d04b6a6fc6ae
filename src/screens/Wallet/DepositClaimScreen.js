import * as v from 'valibot';

import { MAX_TOP_UP_PAISE, useCreateDepositClaim } from '../../api/wallet';
import ActionBar from '../../components/ActionBar';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import FormUploadField, { createUploadSchema } from '../../components/form/FormUploadField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { createPositiveAmountSchema, createRequiredSchema } from '../../utils/validation';
import BankAccountCard from './BankAccountCard';
import { DEPOSIT_METHODS } from './ledgerLabels';

const SCHEMA = v.object({
  method: v.string(),
  amountPaise: createPositiveAmountSchema(MAX_TOP_UP_PAISE),
  bankReference: createRequiredSchema('Enter the reference on your slip.'),
  slipUploadId: createUploadSchema('Add the slip, or a screenshot of the transfer.'),
});

const MESSAGES = { reference_claimed: 'You have already claimed this reference.' };

export default function DepositClaimScreen({ navigation }) {
  const createClaim = useCreateDepositClaim();
  const form = useForm({
    initialValues: { method: 'neft', amountPaise: '', bankReference: '', slipUploadId: null },
    schema: SCHEMA,
    messages: MESSAGES,
    async onSubmit(claim) {
      await createClaim.mutateAsync(claim);
      navigation.popTo('DepositClaims');
    },
  });

  return (
    <Screen
      title="Claim a deposit"
      actions={
        <IconButton
          icon="history"
          label="Your claims"
          variant="onPrimary"
          onPress={() => navigation.navigate('DepositClaims')}
        />
      }
      footer={
        <ActionBar
          title="Send claim"
          note="We credit it once we see it at the bank."
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <BankAccountCard />
      <Form form={form}>
        <FormCard title="Your payment" icon="receipt-text-outline">
          <SegmentedControl
            label="Paid by"
            options={DEPOSIT_METHODS}
            value={form.values.method}
            onChange={method => form.setFieldValue('method', method)}
          />
          <FormTextField name="amountPaise" label="Amount" kind="amount" />
          <FormTextField
            name="bankReference"
            label="Bank reference"
            kind="identifier"
            hint={
              form.values.method === 'cash'
                ? 'The transaction number on the deposit slip.'
                : 'The UTR of the transfer.'
            }
          />
          <FormUploadField name="slipUploadId" label="Deposit slip" title="Add the slip" />
        </FormCard>
      </Form>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
