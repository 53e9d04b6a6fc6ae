import { useNavigation } from '@react-navigation/native';
import * as v from 'valibot';

import { useBranding } from '../../api/account';
import { useSaveBranding } from '../../api/agency';
import ActionBar from '../../components/ActionBar';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormAddressFields, { ADDRESS_SCHEMAS } from '../../components/form/FormAddressFields';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import { QueryPlaceholder } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { formatMobile } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { createRequiredSchema, emailSchema } from '../../utils/validation';
import HeaderPreview from './HeaderPreview';
import LogoCard from './LogoCard';

const TITLE = 'Logo and header';
const MAX_HEADER_LENGTH = 300;

const SCHEMA = v.object({
  ...ADDRESS_SCHEMAS,
  phone: createRequiredSchema('Enter the number that customers should call.'),
  email: emailSchema,
  invoiceHeader: v.pipe(
    v.string(),
    v.maxLength(MAX_HEADER_LENGTH, `Use at most ${MAX_HEADER_LENGTH} characters.`),
  ),
});

function BrandingForm({ branding }) {
  const navigation = useNavigation();
  const saveBranding = useSaveBranding();
  const form = useForm({
    initialValues: {
      address: branding.address ?? '',
      stateCode: branding.stateCode ?? branding.gstin?.slice(0, 2) ?? '',
      phone: formatMobile(branding.phone ?? ''),
      email: branding.email ?? '',
      invoiceHeader: branding.invoiceHeader ?? '',
    },
    schema: SCHEMA,
    async onSubmit(values) {
      await saveBranding.mutateAsync(values);
      showToast('Invoice header saved');
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <ActionBar title="Save header" isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <HeaderPreview branding={{ ...branding, ...form.values }} />
      <LogoCard hasLogo={Boolean(branding.logoDataUrl)} />
      <Form form={form}>
        <FormCard title="Invoice header" icon="text-box-outline">
          <FormAddressFields />
          <FormTextField name="phone" label="Phone" kind="mobile" />
          <FormTextField name="email" label="E-mail" kind="email" />
          <FormTextField
            name="invoiceHeader"
            label="Extra line"
            hint="Optional: a tagline, website or IATA number."
            multiline
          />
        </FormCard>
      </Form>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

export default function BrandingScreen() {
  const brandingQuery = useBranding();
  return brandingQuery.data ? (
    <BrandingForm branding={brandingQuery.data} />
  ) : (
    <Screen title={TITLE}>
      <QueryPlaceholder query={brandingQuery} skeleton={<CardsSkeleton cardCount={2} />} />
    </Screen>
  );
}
