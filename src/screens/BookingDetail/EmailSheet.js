import * as v from 'valibot';

import { sendConfirmationEmail } from '../../api/bookings';
import ConfirmSheet from '../../components/ConfirmSheet';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import { useDevice } from '../../device/DeviceContext';
import saveTicket from '../../documents/saveTicket';
import { useSaveDocument } from '../../hooks/useDocument';
import { showToast } from '../../utils/toast';
import { emailSchema } from '../../utils/validation';
import PriceModeChoices from './PriceModeChoices';

const SCHEMA = v.object({ recipient: emailSchema, priceMode: v.string() });

export default function EmailSheet({ booking, onClose }) {
  const { files } = useDevice();
  const save = useSaveDocument(saveTicket);

  const form = useForm({
    initialValues: { recipient: booking.contactEmail, priceMode: 'none' },
    schema: SCHEMA,
    async onSubmit({ recipient, priceMode }) {
      const file = await files.getUploadFile(await save({ booking, priceMode }));
      await sendConfirmationEmail({ bookingId: booking.id, recipient, file });
      onClose();
      showToast(`Sending to ${recipient}`);
    },
  });

  return (
    <ConfirmSheet
      title="E-mail the confirmation"
      subtitle="It goes out in your agency’s name, and replies come to you."
      confirmTitle="Send"
      cancelTitle="Cancel"
      isLoading={form.isSubmitting}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <Form form={form}>
        <FormTextField name="recipient" label="Send to" kind="email" />
        <PriceModeChoices
          booking={booking}
          value={form.values.priceMode}
          onChange={value => form.setFieldValue('priceMode', value)}
        />
      </Form>
    </ConfirmSheet>
  );
}
