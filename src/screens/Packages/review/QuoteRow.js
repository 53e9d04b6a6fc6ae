import { useState } from 'react';

import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { getProduct } from '../../../products';
import { describeCancellation } from '../../../utils/cancellation';
import { formatFees } from '../../Hotels/labels';
import QuoteTerms from '../../Review/QuoteTerms';
import { describeItem } from '../itemProducts';
import ItemSummary from '../ItemSummary';

/** One item in a package's review. It opens the item's details and terms. */
export default function QuoteRow({ quote }) {
  const [isOpen, setIsOpen] = useState(false);
  const { product, details, terms, netPaise } = quote;
  const { Itinerary } = getProduct(product);
  const cancellation = describeCancellation({
    cancellationPolicy: terms.cancellationPolicy,
    netPaise,
  });

  return (
    <>
      <ItemSummary
        item={quote}
        trailing={<Icon name="chevron-right" />}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="captionStrong" color={cancellation.color}>
          {cancellation.text}
        </Text>
        {details.feesAtHotel?.length > 0 && (
          <Text variant="captionStrong" color="warning">
            Pay at the hotel: {formatFees(details.feesAtHotel)}
          </Text>
        )}
      </ItemSummary>
      {isOpen && (
        <Sheet title={describeItem(quote).title} onClose={() => setIsOpen(false)}>
          <Card>
            <Itinerary details={details} />
          </Card>
          <QuoteTerms quote={quote} />
        </Sheet>
      )}
    </>
  );
}
