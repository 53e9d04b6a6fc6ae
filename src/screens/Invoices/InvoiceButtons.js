import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import saveInvoice from '../../documents/invoice';
import useDocument from '../../hooks/useDocument';
import { getErrorMessage } from '../../utils/errorMessages';

/** Opens or shares the PDF of an issued document. Other props go to the enclosing <Column>. */
export default function InvoiceButtons({ invoice, ...columnProps }) {
  const { mutate, isPending, variables, error } = useDocument(saveInvoice);
  const getButtonProps = fileAction => ({
    isFlexible: true,
    isLoading: isPending && variables.fileAction === fileAction,
    onPress: () => mutate({ fileAction, invoice }),
  });

  return (
    <Column gap="sm" {...columnProps}>
      {error && <Notice tone="error">{getErrorMessage(error)}</Notice>}
      <Row align="stretch">
        <Button title="Open PDF" variant="secondary" {...getButtonProps('open')} />
        <Button title="Share PDF" {...getButtonProps('share')} />
      </Row>
    </Column>
  );
}
