import FactList from '../../components/FactList';
import OfferHeading from '../../components/OfferHeading';
import { describeActivity, listActivityFacts } from './facts';

export default function ActivityItinerary({ details, action }) {
  return (
    <>
      <OfferHeading {...describeActivity(details)} trailing={action} />
      <FactList facts={listActivityFacts(details)} />
    </>
  );
}
