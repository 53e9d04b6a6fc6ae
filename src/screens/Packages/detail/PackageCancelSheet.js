import { useCancelPackage, usePackageCancellationQuote } from '../../../api/packages';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import { TradeOnly } from '../../../components/Price';
import PriceRow from '../../../components/PriceRow';
import { QueryPlaceholder } from '../../../components/QueryContent';
import Sheet from '../../../components/Sheet';
import { CardsSkeleton } from '../../../components/Skeleton';
import Text from '../../../components/Text';
import useIsOnline from '../../../hooks/useIsOnline';
import useSecondsUntil from '../../../hooks/useSecondsUntil';
import { useIsTradePriceHidden } from '../../../store/preferences';
import { OFFLINE_REASON } from '../../../utils/errorMessages';
import sumField from '../../../utils/sumField';
import ChangeAmounts from '../../BookingChanges/ChangeAmounts';
import getChangeErrorMessage from '../../BookingChanges/changeMessages';
import QuoteExpiry from '../../BookingChanges/QuoteExpiry';

const AMOUNT_FIELDS = ['paidPaise', 'refundPaise', 'commissionChangePaise'];

function sumQuotes(quotes) {
  const amounts = AMOUNT_FIELDS.map(field => [field, sumField(quotes, field)]);
  return { kind: 'cancel', ...Object.fromEntries(amounts) };
}

/** Prices the cancellation of every confirmed item, and starts them together. */
export default function PackageCancelSheet({ tripPackage, onClose }) {
  const isOnline = useIsOnline();
  const isTradePriceHidden = useIsTradePriceHidden();
  const quoteQuery = usePackageCancellationQuote(tripPackage.id);
  const cancellation = useCancelPackage(tripPackage.id);
  const items = quoteQuery.isFetching || quoteQuery.isError ? undefined : quoteQuery.data?.items;
  const quotedItems = items?.filter(item => item.quote) ?? [];
  const quotes = quotedItems.map(item => item.quote);
  const [expiresAt = tripPackage.paidAt] = quotes
    .map(quote => quote.expiresAt)
    .sort((first, second) => Date.parse(first) - Date.parse(second));
  const secondsLeft = useSecondsUntil(expiresAt);
  const isExpired =
    quotes.length > 0 && (secondsLeft === 0 || cancellation.error?.code === 'change_quote_expired');
  const getTitle = ({ bookingId }) => tripPackage.bookings.find(({ id }) => id === bookingId).title;

  function refreshQuote() {
    cancellation.reset();
    quoteQuery.refetch();
  }

  const footer = (
    <>
      <Button title="Keep it" variant="secondary" isFlexible onPress={onClose} />
      {isExpired ? (
        <Button title="New quote" isFlexible onPress={refreshQuote} />
      ) : (
        <Button
          title="Cancel package"
          variant="danger"
          isFlexible
          isDisabled={quotes.length === 0 || !isOnline || isTradePriceHidden}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(quotedItems, { onSuccess: onClose })}
        />
      )}
    </>
  );

  return (
    <Sheet
      title="Cancel this package?"
      subtitle={tripPackage.title}
      footer={footer}
      onClose={onClose}
    >
      {!items && <QueryPlaceholder query={quoteQuery} skeleton={<CardsSkeleton cardCount={1} />} />}
      {items && !isOnline && <Notice icon="wifi-off">{OFFLINE_REASON}</Notice>}
      {items
        ?.filter(item => !item.quote)
        .map(item => (
          <Notice key={item.bookingId} title={getTitle(item)}>
            cannot be cancelled now, and stays booked.
          </Notice>
        ))}
      {cancellation.error && (
        <Notice tone="error">{getChangeErrorMessage(cancellation.error)}</Notice>
      )}
      {quotes.length > 0 && (
        <>
          <ChangeAmounts quote={sumQuotes(quotes)} supplierNoun="supplier" />
          <TradeOnly>
            <Card gap="sm">
              <Text role="heading" variant="strong">
                Refund for each part
              </Text>
              {quotedItems.map(item => (
                <PriceRow
                  key={item.bookingId}
                  label={getTitle(item)}
                  paise={item.quote.refundPaise}
                />
              ))}
            </Card>
            <QuoteExpiry secondsLeft={secondsLeft} isExpired={isExpired} />
          </TradeOnly>
        </>
      )}
    </Sheet>
  );
}
