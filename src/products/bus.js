import renderBusSection from '../documents/busSection';
import BusBookingSection from '../screens/Buses/BusBookingSection';
import BusItinerary from '../screens/Buses/BusItinerary';

/** A lost seat returns the agent to the same bus, with its layout loaded again. */
function handleUnavailable(refusal, navigation) {
  const isSeatSold = refusal.code === 'sold_out';
  if (isSeatSold) {
    navigation.popTo('BusSeats', {}, { merge: true });
  }
  return isSeatSold;
}

/** @type {import('.').ProductDefinition} */
export default {
  resultsRoute: 'BusResults',
  supplierNoun: 'operator',
  documentName: 'Ticket',
  hasTicketNumbers: true,
  referenceLabel: 'PNR',
  Itinerary: BusItinerary,
  BookingSection: BusBookingSection,
  renderDocumentSection: renderBusSection,
  getPartLabel: details => `${details.originName} to ${details.destinationName}`,
  handleUnavailable,
};
