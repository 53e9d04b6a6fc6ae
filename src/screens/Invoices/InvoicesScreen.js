import { useState } from 'react';

import { useInvoices } from '../../api/invoices';
import ActionBar from '../../components/ActionBar';
import AmountRow from '../../components/AmountRow';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Price, { TradeOnly } from '../../components/Price';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { INVOICE_TITLES } from '../../documents/invoice';
import { useIsTradePriceHidden } from '../../store/preferences';
import { formatDate } from '../../utils/dates';
import { findCurrentInvoice } from '../../utils/invoices';
import { formatPaise } from '../../utils/money';
import { joinParts } from '../../utils/text';
import CreditNoteSheet from './CreditNoteSheet';
import InvoiceSheet from './InvoiceSheet';

/** The props of a document's <Pill>, if it needs one. */
function describeInvoice({ kind, priceMode, creditablePaise, totalPaise }, isTradePriceHidden) {
  if (priceMode === 'net') {
    return !isTradePriceHidden && { title: 'Net price', tone: 'warning' };
  }
  const isCredited = ['invoice', 'tax_invoice'].includes(kind) && creditablePaise < totalPaise;
  return (
    isCredited && { title: creditablePaise > 0 ? 'Part credited' : 'Credited', tone: 'neutral' }
  );
}

function InvoiceRow({ invoice, onPress }) {
  const pill = describeInvoice(invoice, useIsTradePriceHidden());

  return (
    <AmountRow
      icon={invoice.original ? 'receipt-text-minus-outline' : 'receipt-text-outline'}
      title={INVOICE_TITLES[invoice.kind]}
      subtitle={joinParts(invoice.number, formatDate(invoice.issueDate, 'D MMM'))}
      amount={
        invoice.priceMode !== 'none' && (
          <Price
            paise={invoice.original ? -invoice.totalPaise : invoice.totalPaise}
            isTrade={invoice.priceMode === 'net'}
          />
        )
      }
      status={pill && <Pill {...pill} />}
      onPress={onPress}
    />
  );
}

/** Params: `{bookingId}`. For a package, `bookingId` is any of its bookings. */
export default function InvoicesScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const invoicesQuery = useInvoices(bookingId);
  const [openInvoice, setOpenInvoice] = useState(null);
  const [isCrediting, setIsCrediting] = useState(false);
  const { items = [], suggestedCreditPaise = 0 } = invoicesQuery.data ?? {};
  const currentInvoice = findCurrentInvoice(items);

  return (
    <Screen
      title="Invoices"
      onRefresh={invoicesQuery.refetch}
      footer={
        invoicesQuery.data && (
          <ActionBar
            title="New invoice"
            icon="plus"
            onPress={() => navigation.navigate('NewInvoice', { bookingId })}
          />
        )
      }
    >
      <QueryContent query={invoicesQuery}>
        {() =>
          items.length === 0 ? (
            <EmptyState
              icon="receipt-text-outline"
              title="No invoice yet"
              message="Issue one with your logo. Your customer sees a single total."
            />
          ) : (
            <>
              {suggestedCreditPaise > 0 && (
                <TradeOnly>
                  <Notice tone="info">
                    A cancellation refunded {formatPaise(suggestedCreditPaise)}. Pass it on with a
                    credit note.
                  </Notice>
                </TradeOnly>
              )}
              <ListCard>
                {items.map(invoice => (
                  <InvoiceRow
                    key={invoice.id}
                    invoice={invoice}
                    onPress={() => setOpenInvoice(invoice)}
                  />
                ))}
              </ListCard>
              {currentInvoice && (
                <ListCard>
                  <ListRow
                    icon="cash-refund"
                    title="Issue a credit note"
                    subtitle={`Against ${currentInvoice.number}`}
                    onPress={() => setIsCrediting(true)}
                  />
                </ListCard>
              )}
            </>
          )
        }
      </QueryContent>
      {openInvoice && <InvoiceSheet invoice={openInvoice} onClose={() => setOpenInvoice(null)} />}
      {isCrediting && currentInvoice && (
        <CreditNoteSheet
          invoice={currentInvoice}
          suggestedPaise={suggestedCreditPaise}
          onClose={() => setIsCrediting(false)}
        />
      )}
    </Screen>
  );
}
