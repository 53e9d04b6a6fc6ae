import Card from '../../components/Card';
import CustomerViewNotice from '../../components/CustomerViewNotice';
import Sheet from '../../components/Sheet';
import { INVOICE_TITLES } from '../../documents/invoice';
import { useIsTradePriceHidden } from '../../store/preferences';
import { hasTradePrices } from '../../utils/invoices';
import { joinParts } from '../../utils/text';
import InvoiceButtons from './InvoiceButtons';
import InvoiceLines from './InvoiceLines';

/** An issued document, with the buttons that open and share its PDF. */
export default function InvoiceSheet({ invoice, onClose }) {
  const isHidden = useIsTradePriceHidden() && hasTradePrices(invoice);

  return (
    <Sheet
      title={INVOICE_TITLES[invoice.kind]}
      subtitle={joinParts(invoice.number, invoice.customer.name)}
      footer={!isHidden && <InvoiceButtons invoice={invoice} isFlexible />}
      onClose={onClose}
    >
      {isHidden ? (
        <CustomerViewNotice>This document is hidden.</CustomerViewNotice>
      ) : (
        <Card gap="sm">
          <InvoiceLines invoice={invoice} />
        </Card>
      )}
    </Sheet>
  );
}
