import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import Divider from '../../components/Divider';
import { TradeOnly } from '../../components/Price';
import PriceRow from '../../components/PriceRow';
import { getErrorMessage } from '../../utils/errorMessages';

function FareChangeSheet({ previousQuote, quote, onAccept, onSearchAgain, onClose }) {
  const differencePaise = quote.netPaise - previousQuote.netPaise;

  return (
    <ConfirmSheet
      title={differencePaise > 0 ? 'The price has gone up' : 'The price has dropped'}
      subtitle={quote.title}
      confirmTitle="Accept and book"
      cancelTitle="See other options"
      onConfirm={onAccept}
      onCancel={onSearchAgain}
      onClose={onClose}
    >
      <Card gap="sm">
        <TradeOnly>
          <PriceRow label="Net when you searched" paise={previousQuote.netPaise} />
          <PriceRow label="Net now" paise={quote.netPaise} />
          <Divider isDashed />
        </TradeOnly>
        <PriceRow
          label="Difference"
          variant="total"
          paise={differencePaise}
          isSigned
          color={differencePaise > 0 ? 'error' : 'success'}
        />
      </Card>
    </ConfirmSheet>
  );
}

/** Asks what to do about a refused hold. Every choice closes the sheet first. */
export default function HoldRefusalSheet({
  refusal,
  quotes,
  onAcceptFare,
  onAcceptDuplicate,
  onRefreshQuotes,
  onSearchAgain,
  onClose,
}) {
  const { code, details } = refusal;
  const quote = quotes[details.itemIndex ?? 0];
  const closeThen = action => () => {
    onClose();
    action();
  };
  const searchAgain = closeThen(() => onSearchAgain(refusal));

  if (code === 'fare_changed') {
    const acceptFare = closeThen(() => onAcceptFare(details.itemIndex, details.quote));
    return (
      <FareChangeSheet
        previousQuote={quote}
        quote={details.quote}
        onAccept={acceptFare}
        onSearchAgain={searchAgain}
        onClose={onClose}
      />
    );
  }
  if (code === 'duplicate_booking') {
    return (
      <ConfirmSheet
        title="Already booked?"
        message={`Booking ${details.reference} has the same travellers, trip and date. Booking again charges you again.`}
        confirmTitle="Book again"
        cancelTitle="Don’t book"
        onConfirm={closeThen(onAcceptDuplicate)}
        onClose={onClose}
      />
    );
  }
  if (code === 'add_on_unavailable') {
    return (
      <ConfirmSheet
        title="That one has gone"
        message={getErrorMessage(refusal)}
        confirmTitle="Choose again"
        onConfirm={closeThen(onRefreshQuotes)}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title="No longer available"
      subtitle={quote.title}
      message={`${getErrorMessage(refusal)} Nothing was charged, and your travellers are kept.`}
      confirmTitle="See fresh results"
      onConfirm={searchAgain}
      onClose={onClose}
    />
  );
}
