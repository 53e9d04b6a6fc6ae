import ConfirmSheet from '../../components/ConfirmSheet';
import { getErrorMessage } from '../../utils/errorMessages';
import FareChangeSheet from './FareChangeSheet';

/** Asks what to do about a refused hold. Every choice closes the sheet first. */
export default function HoldRefusalSheet({
  refusal,
  quotes,
  getCustomerTotalPaise,
  onAcceptFare,
  onAcceptDuplicate,
  onRefreshQuotes,
  onSearchAgain,
  onClose,
}) {
  const { code, details } = refusal;
  const quote = quotes[details.itemIndex ?? 0];
  const wrapWithClose = action => () => {
    onClose();
    action();
  };
  const searchAgain = wrapWithClose(() => onSearchAgain(refusal));

  if (code === 'fare_changed') {
    const newQuotes = quotes.map(other => (other === quote ? details.quote : other));
    const acceptFare = wrapWithClose(() => onAcceptFare(details.itemIndex, details.quote));
    return (
      <FareChangeSheet
        previousQuote={quote}
        quote={details.quote}
        previousTotalPaise={getCustomerTotalPaise(quotes)}
        totalPaise={getCustomerTotalPaise(newQuotes)}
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
        onConfirm={wrapWithClose(onAcceptDuplicate)}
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
        onConfirm={wrapWithClose(onRefreshQuotes)}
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
