import { useState } from 'react';

import Card from '../../components/Card';
import LinkButton from '../../components/LinkButton';
import Sheet from '../../components/Sheet';
import { getProduct } from '../../products';
import QuoteTerms from './QuoteTerms';

/** What one quote covers, with a link to its rules. */
export default function QuoteCard({ quote }) {
  const [isRulesOpen, setIsRulesOpen] = useState(false);
  const { Itinerary, rulesTitle = 'Rules' } = getProduct(quote.product);

  return (
    <Card>
      <Itinerary
        details={quote.details}
        action={<LinkButton title={rulesTitle} onPress={() => setIsRulesOpen(true)} />}
      />
      {isRulesOpen && (
        <Sheet title={rulesTitle} subtitle={quote.title} onClose={() => setIsRulesOpen(false)}>
          <QuoteTerms quote={quote} />
        </Sheet>
      )}
    </Card>
  );
}
