import { useState } from 'react';

import { useUpdateMarkup } from '../../api/bookings';
import { useInvoices } from '../../api/invoices';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import MarkupSheet from '../../components/MarkupSheet';
import { TradeOnly } from '../../components/Price';
import PriceRow from '../../components/PriceRow';
import { useIsTradePriceHidden } from '../../store/preferences';
import { isPackageItem, isTicketed, wasConfirmed } from '../../utils/bookings';
import { findCurrentInvoice } from '../../utils/invoices';
import { showToast } from '../../utils/toast';

export function MarkupEditor({ booking, onClose }) {
  const { mutate, isPending, error } = useUpdateMarkup(booking.id);
  const invoices = useInvoices(booking.id).data;
  const invoice = invoices && findCurrentInvoice(invoices.items);
  const isPackage = isPackageItem(booking);
  const markupPaise = booking.packageMarkupPaise ?? booking.markupPaise;

  function finishEditing() {
    onClose();
    showToast(invoice ? 'Markup saved and invoice replaced' : 'Markup saved');
  }

  return (
    <MarkupSheet
      subtitle={isPackage ? 'For the whole package' : 'What you paid does not change'}
      message={
        invoice && `${invoice.number} will be cancelled by a credit note, and a new invoice issued.`
      }
      netPaise={
        isPackage && invoices ? invoices.customerTotalPaise - markupPaise : booking.netPaise
      }
      markupPaise={markupPaise}
      isLoading={isPending}
      error={error}
      onSave={paise => mutate(paise, { onSuccess: finishEditing })}
      onClose={onClose}
    />
  );
}

export default function PriceCard({ booking }) {
  const [isEditing, setIsEditing] = useState(false);
  const isTradePriceHidden = useIsTradePriceHidden();
  const isEditable = booking.status === 'confirmed' && !isTradePriceHidden;
  const isPackage = isPackageItem(booking);

  // A package's item has no selling price of its own, so all that it could show is trade.
  if (isPackage && isTradePriceHidden) {
    return null;
  }
  return (
    <FormCard
      title={wasConfirmed(booking) && !isTicketed(booking) ? 'Price before cancellation' : 'Price'}
      icon="currency-inr"
      gap="sm"
      action={isEditable && { title: 'Edit markup', onPress: () => setIsEditing(true) }}
    >
      <TradeOnly>
        {booking.addOnsPaise + booking.penaltyPaise > 0 && (
          <>
            <PriceRow label="Net" paise={booking.netPaise} />
            {booking.addOnsPaise > 0 && <PriceRow label="Extras" paise={booking.addOnsPaise} />}
            {booking.penaltyPaise > 0 && (
              <PriceRow label="Change charges" paise={booking.penaltyPaise} />
            )}
            <Divider isDashed />
          </>
        )}
        <PriceRow
          label={wasConfirmed(booking) ? 'You paid' : 'Your price'}
          paise={booking.payablePaise + booking.penaltyPaise}
        />
        <PriceRow
          label={isPackage ? 'Markup on the package' : 'Markup'}
          paise={booking.packageMarkupPaise ?? booking.markupPaise}
        />
      </TradeOnly>
      {!isPackage && <PriceRow label="Customer pays" paise={booking.customerTotalPaise} />}
      <TradeOnly>
        {isTicketed(booking) && (
          <PriceRow
            label="Commission credited"
            paise={booking.commissionPaise}
            isSigned
            color="success"
          />
        )}
        {wasConfirmed(booking) && !isTicketed(booking) && (
          <PriceRow label="Commission taken back" paise={-booking.commissionPaise} isSigned />
        )}
      </TradeOnly>
      {isEditing && <MarkupEditor booking={booking} onClose={() => setIsEditing(false)} />}
    </FormCard>
  );
}
