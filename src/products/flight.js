import renderFlightSection from '../documents/flightSection';
import FlightItinerary from '../screens/Flights/FlightItinerary';
import { formatSegmentsRoute } from '../screens/Flights/labels';
import SeatPicker from '../screens/Flights/SeatPicker';

function getPartLabel(details, partIndex, segmentIndex = null) {
  const { segments } = details.journeys[partIndex];
  // A reissue can replace a journey with one of fewer segments than an add-on names.
  const segment = segments[segmentIndex];
  return formatSegmentsRoute(segment ? [segment] : segments);
}

/** @type {import('.').ProductDefinition} */
export default {
  resultsRoute: 'FlightResults',
  supplierNoun: 'airline',
  documentName: 'Ticket',
  referenceLabel: 'PNR',
  rulesTitle: 'Fare rules',
  Itinerary: FlightItinerary,
  SeatPicker,
  renderDocumentSection: renderFlightSection,
  getPartLabel,
};
