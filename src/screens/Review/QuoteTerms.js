import TermsCards from '../../components/TermsCards';
import { getProduct } from '../../products';

export default function QuoteTerms({ quote }) {
  const { formatDeadline, cancellationSteps } = getProduct(quote.product);

  return (
    <TermsCards
      terms={quote.terms}
      netPaise={quote.netPaise}
      cancellationSteps={cancellationSteps}
      formatInstant={formatDeadline && (instant => formatDeadline(instant, quote.details))}
    />
  );
}
