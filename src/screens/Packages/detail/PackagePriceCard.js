import { useState } from 'react';

import FormCard from '../../../components/FormCard';
import { TradeOnly } from '../../../components/Price';
import PriceRow from '../../../components/PriceRow';
import { useIsTradePriceHidden } from '../../../store/preferences';
import { isTicketed } from '../../../utils/bookings';
import sumField from '../../../utils/sumField';
import { MarkupEditor } from '../../BookingDetail/PriceCard';

export default function PackagePriceCard({ tripPackage }) {
  const [isEditing, setIsEditing] = useState(false);
  const isTradePriceHidden = useIsTradePriceHidden();
  const { bookings, markupPaise, totalPaise } = tripPackage;
  const confirmedBooking = bookings.find(({ status }) => status === 'confirmed');
  const commissionPaise = sumField(bookings.filter(isTicketed), 'commissionPaise');
  const isEditable = confirmedBooking && !isTradePriceHidden;

  return (
    <FormCard
      title="Price"
      icon="currency-inr"
      gap="sm"
      action={isEditable && { title: 'Edit markup', onPress: () => setIsEditing(true) }}
    >
      <TradeOnly>
        <PriceRow label="Your price" paise={totalPaise - markupPaise} />
        <PriceRow label="Markup" paise={markupPaise} />
      </TradeOnly>
      <PriceRow label="Customer pays" variant="subtotal" paise={totalPaise} />
      {commissionPaise > 0 && (
        <TradeOnly>
          <PriceRow label="Commission credited" paise={commissionPaise} isSigned color="success" />
        </TradeOnly>
      )}
      {isEditing && confirmedBooking && (
        <MarkupEditor booking={confirmedBooking} onClose={() => setIsEditing(false)} />
      )}
    </FormCard>
  );
}
