import * as v from 'valibot';

import { useBalance } from '../../api/balance';
import { MAX_TOP_UP_PAISE, useCreateTopUp } from '../../api/wallet';
import ActionBar from '../../components/ActionBar';
import ChipGroup from '../../components/ChipGroup';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import PaymentMethodList from '../../components/PaymentMethodList';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { useIsTradePriceHidden } from '../../store/preferences';
import { formatAmountInput, formatPaise, parseRupees } from '../../utils/money';
import { createPositiveAmountSchema } from '../../utils/validation';
import openCheckout from './openCheckout';

const QUICK_AMOUNTS_PAISE = [200_000, 500_000, 1_000_000, 2_500_000, 5_000_000, 10_000_000];

const SCHEMA = v.object({
  amountPaise: createPositiveAmountSchema(MAX_TOP_UP_PAISE),
  method: v.string(),
});

const MESSAGES = {
  integration_unavailable: 'The payment gateway is not answering. Nothing was charged. Try again.',
};

/** Params: `{amountPaise?, method?}`, with which the form opens. */
export default function TopUpScreen({ navigation, route }) {
  const { amountPaise, method = 'upi' } = route.params ?? {};
  const balance = useBalance().data;
  const isTradePriceHidden = useIsTradePriceHidden();
  // A shortfall or an earlier top-up would tell a customer the net or the balance.
  const isPrefilled = Boolean(amountPaise) && !isTradePriceHidden;
  const createTopUp = useCreateTopUp();
  const form = useForm({
    initialValues: { amountPaise: isPrefilled ? formatAmountInput(amountPaise) : '', method },
    schema: SCHEMA,
    messages: MESSAGES,
    async onSubmit(values) {
      const topUp = await createTopUp.mutateAsync(values);
      navigation.replace('TopUpResult', { topUpId: topUp.id });
      openCheckout(topUp);
    },
  });
  const typedPaise = parseRupees(form.values.amountPaise);

  return (
    <Screen
      title="Top up"
      subtitle={balance && !isTradePriceHidden && `Balance ${formatPaise(balance.balancePaise)}`}
      footer={
        <ActionBar
          title={typedPaise ? `Pay ${formatPaise(typedPaise)}` : 'Pay'}
          icon="lock-outline"
          note="No fee. You pay on the gateway’s secure page."
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <FormCard title="Add money" icon="wallet-plus-outline">
          <FormTextField name="amountPaise" label="Amount" kind="amount" />
          <ChipGroup
            label="Quick amounts"
            options={QUICK_AMOUNTS_PAISE.map(value => ({ value, label: formatPaise(value) }))}
            value={typedPaise}
            onChange={paise => form.setFieldValue('amountPaise', formatAmountInput(paise))}
          />
        </FormCard>
        <SectionHeader title="Pay with" />
        <PaymentMethodList
          value={form.values.method}
          onChange={value => form.setFieldValue('method', value)}
        />
        <ListCard>
          <ListRow
            icon="bank-transfer-in"
            title="Cash, IMPS or NEFT"
            subtitle="Pay into our bank account, then claim it"
            onPress={() => navigation.navigate('DepositClaim')}
          />
        </ListCard>
      </Form>
    </Screen>
  );
}
