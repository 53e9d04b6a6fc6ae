import { useQuotes } from '../../../api/quotes';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import { CardsSkeleton } from '../../../components/Skeleton';
import TermsCards from '../../../components/TermsCards';
import { getErrorMessage } from '../../../utils/errorMessages';
import { joinParts } from '../../../utils/text';
import { formatFareType, formatSegmentsRoute } from '../labels';
import { isPaired } from './combinations';

/** The offer's own cancellation policy shows at once; its quote adds the other rules. */
export default function FareRulesSheet({ offer, onClose }) {
  // A supplier quotes a paired fare only together with its partner.
  const { query } = useQuotes(isPaired(offer) ? [] : [{ offerIds: [offer.id] }]);
  const quote = query.data?.[0];
  const [journey] = offer.details.journeys;
  const offerTerms = {
    cancellationPolicy: offer.cancellationPolicy,
    allowedChanges: [],
    rules: isPaired(offer)
      ? [
          'Sold only with a matching fare in the other direction. Review shows the rules of the pair.',
        ]
      : [],
  };

  return (
    <Sheet
      title="Fare rules"
      subtitle={joinParts(
        formatSegmentsRoute(journey.segments),
        formatFareType(journey),
        'All travellers',
      )}
      onClose={onClose}
    >
      <TermsCards terms={quote?.terms ?? offerTerms} netPaise={(quote ?? offer).netPaise} />
      {query.isLoading && <CardsSkeleton cardCount={1} />}
      {query.isError && !query.isFetching && (
        <Notice
          title="The other rules didn’t load."
          action={{ title: 'Retry', onPress: query.refetch }}
        >
          {getErrorMessage(query.error)}
        </Notice>
      )}
    </Sheet>
  );
}
