import FactList from '../../components/FactList';
import OfferHeading from '../../components/OfferHeading';
import { formatFullDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { formatDelivery, formatStay } from './labels';

export default function VisaItinerary({ details, action }) {
  return (
    <>
      <OfferHeading
        icon="passport"
        title={details.countryName}
        subtitle={joinParts(details.name, formatStay(details))}
        trailing={action}
      />
      <FactList
        facts={[
          ['Travel date', formatFullDate(details.travelDate)],
          ['Delivery', formatDelivery(details)],
        ]}
      />
    </>
  );
}
