import FactList from '../../components/FactList';
import OfferHeading from '../../components/OfferHeading';
import { describeVehicle, listTripFacts } from './facts';

export default function RideItinerary({ details, extras, action }) {
  return (
    <>
      <OfferHeading {...describeVehicle(details.vehicle)} trailing={action} />
      <FactList facts={listTripFacts(details, extras)} />
    </>
  );
}
