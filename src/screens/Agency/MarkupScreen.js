import * as v from 'valibot';

import { useSaveMarkupRule } from '../../api/markupRules';
import ActionBar from '../../components/ActionBar';
import Card from '../../components/Card';
import DiscardGuard from '../../components/DiscardGuard';
import Divider from '../../components/Divider';
import Form from '../../components/form/Form';
import FormChipField from '../../components/form/FormChipField';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import PriceRow from '../../components/PriceRow';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import PRODUCTS from '../../constants/products';
import { calculateMarkupPaise, parsePercentHundredths, PERCENT_MESSAGE } from '../../utils/markup';
import { formatAmountInput, formatPaise } from '../../utils/money';
import { amountSchema, createParsedSchema } from '../../utils/validation';

const TYPES = [
  { value: 'percent', label: 'Percent' },
  { value: 'fixed', label: 'Fixed amount' },
];
const BASES = [
  { value: 'per_booking', label: 'Per booking' },
  { value: 'per_pax', label: 'Per traveller' },
];
const EXAMPLE = { netPaise: 400_000, travellerCount: 2 };
const MAX_FIXED_PAISE = 100_000_000;

const VALUE_SCHEMAS = {
  percent: v.pipe(
    createParsedSchema(parsePercentHundredths, PERCENT_MESSAGE),
    v.transform(hundredths => (hundredths / 100).toFixed(2)),
  ),
  fixed: v.pipe(
    amountSchema,
    v.check(paise => paise <= MAX_FIXED_PAISE, `Enter at most ${formatPaise(MAX_FIXED_PAISE)}.`),
  ),
};

const SCHEMA = v.lazy(({ type }) =>
  v.object({ type: v.string(), appliesTo: v.string(), value: VALUE_SCHEMAS[type] }),
);

function getInitialValues(rule) {
  if (!rule) {
    return { type: 'percent', appliesTo: 'per_booking', value: '' };
  }
  const value = Number(rule.value);
  return {
    type: rule.type,
    appliesTo: rule.appliesTo,
    value: rule.type === 'fixed' ? formatAmountInput(value) : String(value),
  };
}

function calculateExampleMarkupPaise(values) {
  const { success, output: rule } = v.safeParse(SCHEMA, values);
  return success ? calculateMarkupPaise(rule, EXAMPLE.netPaise, EXAMPLE.travellerCount) : 0;
}

export default function MarkupScreen({ navigation, route }) {
  const { product, rule } = route.params;
  const saveRule = useSaveMarkupRule(product);
  const form = useForm({
    initialValues: getInitialValues(rule),
    schema: SCHEMA,
    async onSubmit(values) {
      await saveRule.mutateAsync(values);
      navigation.goBack();
    },
  });
  const markupPaise = calculateExampleMarkupPaise(form.values);

  function changeType(type) {
    if (type !== form.values.type) {
      form.setFieldTouched('value', false, false);
      form.setValues({ ...form.values, type, value: '' });
    }
  }

  return (
    <Screen
      title={PRODUCTS[product].label}
      subtitle="Default markup"
      footer={
        <ActionBar title="Save markup" isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <Form form={form}>
        <SegmentedControl
          label="Markup type"
          options={TYPES}
          value={form.values.type}
          onChange={changeType}
        />
        <Card>
          {form.values.type === 'percent' ? (
            <FormTextField
              name="value"
              label="Percent of net"
              kind="amount"
              icon="percent-outline"
              hint="Enter 0 for no markup."
            />
          ) : (
            <>
              <FormTextField name="value" label="Amount" kind="amount" />
              <FormChipField
                name="appliesTo"
                label="Add it"
                options={BASES}
                hint={form.values.appliesTo === 'per_pax' && 'Infants are not counted.'}
              />
            </>
          )}
        </Card>
      </Form>
      <FormCard
        title="Example"
        icon="calculator-variant-outline"
        note={`${EXAMPLE.travellerCount} travellers`}
      >
        <PriceRow label="Net price" paise={EXAMPLE.netPaise} />
        <PriceRow label="Your markup" paise={markupPaise} isSigned color="success" />
        <Divider />
        <PriceRow label="Customer pays" variant="total" paise={EXAMPLE.netPaise + markupPaise} />
      </FormCard>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
