import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import { TradeOnly } from '../../components/Price';
import PriceRow from '../../components/PriceRow';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import saveInvoice, { INVOICE_TITLES } from '../../documents/invoice';
import useDocument from '../../hooks/useDocument';
import { getErrorMessage } from '../../utils/errorMessages';
import { joinParts } from '../../utils/text';

function InvoiceLines({ invoice }) {
  const isNet = invoice.priceMode === 'net';
  // A tax invoice's lines tell the fare from the service fee.
  const isTrade = isNet || Boolean(invoice.tax);

  if (invoice.priceMode === 'none') {
    return invoice.lines.map((line, index) => <Text key={index}>{line.description}</Text>);
  }
  return (
    <>
      {invoice.lines.map((line, index) => (
        <PriceRow key={index} label={line.description} paise={line.amountPaise} isTrade={isTrade} />
      ))}
      <Divider isDashed />
      <PriceRow label="Total" variant="total" paise={invoice.totalPaise} isTrade={isNet} />
      <TradeOnly>
        {invoice.tax?.heads.map(head => (
          <PriceRow
            key={head.name}
            label={`Includes ${head.name} at ${head.percent}%`}
            paise={head.amountPaise}
          />
        ))}
      </TradeOnly>
    </>
  );
}

/** An issued document, with the buttons that open and share its PDF. */
export default function InvoiceSheet({ invoice, onClose }) {
  const { mutate, isPending, variables, error } = useDocument(saveInvoice);
  const getButtonProps = fileAction => ({
    isFlexible: true,
    isLoading: isPending && variables.fileAction === fileAction,
    onPress: () => mutate({ fileAction, invoice }),
  });

  return (
    <Sheet
      title={INVOICE_TITLES[invoice.kind]}
      subtitle={joinParts(invoice.number, invoice.customer.name)}
      footer={
        <>
          <Button title="Open PDF" variant="secondary" {...getButtonProps('open')} />
          <Button title="Share PDF" {...getButtonProps('share')} />
        </>
      }
      onClose={onClose}
    >
      <Card gap="sm">
        <InvoiceLines invoice={invoice} />
      </Card>
      {error && <Notice tone="error">{getErrorMessage(error)}</Notice>}
    </Sheet>
  );
}
