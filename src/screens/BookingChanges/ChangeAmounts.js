import Card from '../../components/Card';
import CustomerViewNotice from '../../components/CustomerViewNotice';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import { TradeOnly } from '../../components/Price';
import PriceRow from '../../components/PriceRow';
import { formatPaise } from '../../utils/money';
import { capitalize } from '../../utils/text';

/** The rows from what was paid to the refund, of a cancellation or its quote. */
export function RefundRows({ change, supplierNoun, label }) {
  return (
    <>
      <PriceRow label="You paid" paise={change.paidPaise} isTrade />
      <PriceRow
        label={`${capitalize(supplierNoun)} penalty`}
        paise={change.refundPaise - change.paidPaise}
        isSigned
        isTrade
      />
      <Divider isDashed />
      <PriceRow label={label} variant="total" color="success" paise={change.refundPaise} isTrade />
    </>
  );
}

function ChargeRows({ quote, supplierNoun }) {
  const isReissue = quote.kind === 'reissue';
  return (
    <>
      {(isReissue || quote.fareDifferencePaise > 0) && (
        <PriceRow
          label={isReissue ? 'Fare difference' : 'Extras'}
          paise={quote.fareDifferencePaise}
        />
      )}
      <PriceRow
        label={`${capitalize(supplierNoun)} ${isReissue ? 'penalty' : 'fee'}`}
        paise={quote.penaltyPaise}
      />
      <Divider isDashed />
      <PriceRow label="Pay from your balance" variant="total" paise={quote.chargePaise} />
    </>
  );
}

/** What a change quote refunds or charges, and what it does to the commission. */
export default function ChangeAmounts({ quote, supplierNoun }) {
  const commissionText = formatPaise(Math.abs(quote.commissionChangePaise));

  return (
    <TradeOnly
      fallback={<CustomerViewNotice>You can confirm once you see the amounts.</CustomerViewNotice>}
    >
      <Card gap="sm">
        {quote.kind === 'cancel' ? (
          <RefundRows change={quote} supplierNoun={supplierNoun} label="Refund to your balance" />
        ) : (
          <ChargeRows quote={quote} supplierNoun={supplierNoun} />
        )}
      </Card>
      {quote.commissionChangePaise < 0 && (
        <Notice>{commissionText} of commission will be taken back.</Notice>
      )}
      {quote.commissionChangePaise > 0 && (
        <Notice tone="success">You earn {commissionText} more commission.</Notice>
      )}
    </TradeOnly>
  );
}
