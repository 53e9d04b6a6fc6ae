import FormCard from '../../components/FormCard';
import { TradeOnly } from '../../components/Price';
import PriceRow from '../../components/PriceRow';

export default function PriceCard({ booking }) {
  const isConfirmed = booking.status === 'confirmed';

  return (
    <FormCard title="Price" icon="currency-inr" gap="sm">
      <TradeOnly>
        <PriceRow label={isConfirmed ? 'You paid' : 'Your price'} paise={booking.payablePaise} />
        <PriceRow label="Markup" paise={booking.markupPaise} />
      </TradeOnly>
      <PriceRow label="Customer pays" paise={booking.customerTotalPaise} />
      {isConfirmed && (
        <TradeOnly>
          <PriceRow
            label="Commission credited"
            paise={booking.commissionPaise}
            isSigned
            color="success"
          />
        </TradeOnly>
      )}
    </FormCard>
  );
}
