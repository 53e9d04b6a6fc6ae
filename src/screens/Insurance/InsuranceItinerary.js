import Divider from '../../components/Divider';
import FactList from '../../components/FactList';
import OfferHeading from '../../components/OfferHeading';
import { describePlan, listCoverFacts, listPolicyFacts } from './facts';

export default function InsuranceItinerary({ details, extras, action }) {
  return (
    <>
      <OfferHeading {...describePlan(details)} trailing={action} />
      <FactList facts={listPolicyFacts(details, extras)} />
      <Divider />
      <FactList facts={listCoverFacts(details)} />
    </>
  );
}
