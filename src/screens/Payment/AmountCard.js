import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import PriceRow from '../../components/PriceRow';

export default function AmountCard({ group, wallet, funding }) {
  const { fromBalancePaise, fromCreditPaise, shortfallPaise } = funding;

  return (
    <FormCard title="Amount" icon="wallet-outline" gap="sm">
      {group.bookings.length > 1 &&
        group.bookings.map(booking => (
          <PriceRow key={booking.id} label={booking.title} paise={booking.payablePaise} isTrade />
        ))}
      <PriceRow
        label="You pay"
        variant={group.bookings.length > 1 ? 'subtotal' : 'line'}
        paise={group.payablePaise}
        isTrade
      />
      <PriceRow label="From your balance" paise={-fromBalancePaise} isTrade isSigned />
      {fromCreditPaise !== 0 && (
        <PriceRow
          label={fromCreditPaise > 0 ? 'From your credit limit' : 'Owed over your credit limit'}
          paise={-fromCreditPaise}
          isTrade
          isSigned
        />
      )}
      <Divider isDashed />
      {shortfallPaise > 0 ? (
        <PriceRow label="Still to pay" variant="total" paise={shortfallPaise} isTrade />
      ) : (
        <PriceRow
          label="Balance after paying"
          variant="total"
          paise={wallet.balancePaise - group.payablePaise}
          isTrade
        />
      )}
    </FormCard>
  );
}
