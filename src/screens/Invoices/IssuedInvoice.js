import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import Footer from '../../components/Footer';
import Receipt from '../../components/Receipt';
import Screen from '../../components/Screen';
import { INVOICE_TITLES } from '../../documents/invoice';
import InvoiceButtons from './InvoiceButtons';
import InvoiceLines from './InvoiceLines';

/**
 * Takes the form's place once `invoice` is issued. A sheet over the list would have to open while
 * the form closes, and iOS can refuse to present a modal during that transition.
 */
export default function IssuedInvoice({ invoice, ...screenProps }) {
  return (
    <Screen
      {...screenProps}
      footer={
        <Footer>
          <InvoiceButtons invoice={invoice} />
        </Footer>
      }
    >
      <Receipt
        tone="success"
        title={`${INVOICE_TITLES[invoice.kind]} issued`}
        subtitle={invoice.number}
      >
        <DetailRow label="Customer" value={invoice.customer.name} />
        <Divider isDashed />
        <InvoiceLines invoice={invoice} />
      </Receipt>
    </Screen>
  );
}
