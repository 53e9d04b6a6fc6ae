import * as v from 'valibot';

import { useIssueCreditNote } from '../../api/invoices';
import ConfirmSheet from '../../components/ConfirmSheet';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import { useIsTradePriceHidden } from '../../store/preferences';
import { formatAmountInput, formatPaise } from '../../utils/money';
import { showToast } from '../../utils/toast';
import { createPositiveAmountSchema, createRequiredSchema } from '../../utils/validation';

const MESSAGES = { exceeds_invoice: 'This is more than is left on the invoice.' };

export default function CreditNoteSheet({ invoice, suggestedPaise, onClose }) {
  const issuance = useIssueCreditNote(invoice.id);
  const isSuggested = !useIsTradePriceHidden() && suggestedPaise > 0;

  const form = useForm({
    initialValues: {
      amountPaise: isSuggested ? formatAmountInput(suggestedPaise) : '',
      reason: suggestedPaise > 0 ? 'Refund on cancellation' : '',
    },
    schema: v.object({
      amountPaise: createPositiveAmountSchema(invoice.creditablePaise),
      reason: createRequiredSchema('Say what the credit is for.'),
    }),
    messages: MESSAGES,
    async onSubmit(request) {
      const creditNote = await issuance.mutateAsync(request);
      onClose();
      showToast(`${creditNote.number} issued`);
    },
  });

  return (
    <ConfirmSheet
      title="Credit note"
      subtitle={`Against ${invoice.number}. Once issued, it can’t be changed.`}
      confirmTitle="Issue"
      cancelTitle="Cancel"
      isLoading={form.isSubmitting}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <Form form={form}>
        <FormTextField
          name="amountPaise"
          label="Amount"
          kind="amount"
          hint={`Up to ${formatPaise(invoice.creditablePaise)}`}
        />
        <FormTextField name="reason" label="Reason" />
      </Form>
    </ConfirmSheet>
  );
}
