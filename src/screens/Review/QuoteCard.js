import { useState } from 'react';

import Card from '../../components/Card';
import LinkButton from '../../components/LinkButton';
import Sheet from '../../components/Sheet';
import TermsCards from '../../components/TermsCards';
import { getProduct } from '../../products';

/** What one quote covers, with a link to its rules. */
export default function QuoteCard({ quote }) {
  const [isRulesOpen, setIsRulesOpen] = useState(false);
  const {
    Itinerary,
    rulesTitle = 'Rules',
    formatDeadline,
    cancellationSteps,
  } = getProduct(quote.product);

  return (
    <Card>
      <Itinerary
        details={quote.details}
        action={<LinkButton title={rulesTitle} onPress={() => setIsRulesOpen(true)} />}
      />
      {isRulesOpen && (
        <Sheet title={rulesTitle} subtitle={quote.title} onClose={() => setIsRulesOpen(false)}>
          <TermsCards
            terms={quote.terms}
            netPaise={quote.netPaise}
            cancellationSteps={cancellationSteps}
            formatInstant={formatDeadline && (instant => formatDeadline(instant, quote.details))}
          />
        </Sheet>
      )}
    </Card>
  );
}
