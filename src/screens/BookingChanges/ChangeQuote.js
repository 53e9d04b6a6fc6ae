import Notice from '../../components/Notice';
import { TradeOnly } from '../../components/Price';
import { CardsSkeleton } from '../../components/Skeleton';
import { getProduct } from '../../products';
import ChangeAmounts from './ChangeAmounts';
import getChangeErrorMessage from './changeMessages';
import QuoteExpiry from './QuoteExpiry';

/** The amounts of a `useChangeFlow` result, or its loading or error state. */
export default function ChangeQuote({ booking, flow }) {
  const { quote, quoteError, submitError, isTopUpOffered } = flow;

  if (flow.isPricing) {
    return <CardsSkeleton cardCount={1} />;
  }
  if (quoteError) {
    return (
      <Notice tone="error" action={{ title: 'Get help', onPress: flow.openHelp }}>
        {getChangeErrorMessage(quoteError)}
      </Notice>
    );
  }
  return (
    quote && (
      <>
        <ChangeAmounts quote={quote} supplierNoun={getProduct(booking.product).supplierNoun} />
        {isTopUpOffered && <Notice icon="wallet-outline">Your balance does not cover this.</Notice>}
        {submitError && !isTopUpOffered && (
          <Notice tone="error">{getChangeErrorMessage(submitError)}</Notice>
        )}
        <TradeOnly>
          <QuoteExpiry secondsLeft={flow.secondsLeft} isExpired={flow.isExpired} />
        </TradeOnly>
      </>
    )
  );
}
