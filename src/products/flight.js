import renderFlightSection from '../documents/flightSection';
import { AirlineContactSheet, CheckInSheet } from '../screens/Flights/booking/AirlineSheets';
import CheckInNotices from '../screens/Flights/booking/CheckInNotices';
import { FLIGHT_REISSUE, listFlightReminders } from '../screens/Flights/booking/journeys';
import FlightItinerary from '../screens/Flights/FlightItinerary';
import { formatSegmentsRoute } from '../screens/Flights/labels';
import SeatPicker from '../screens/Flights/SeatPicker';

function getPartLabel(details, partIndex, segmentIndex = null) {
  const { segments } = details.journeys[partIndex];
  // A reissue can replace a journey with one of fewer segments than an add-on names.
  const segment = segments[segmentIndex];
  return formatSegmentsRoute(segment ? [segment] : segments);
}

function listActions({ status }) {
  return [
    status === 'confirmed' && {
      title: 'Web check-in',
      icon: 'airplane-check',
      Sheet: CheckInSheet,
    },
    { title: 'Call airline', icon: 'phone-outline', Sheet: AirlineContactSheet },
  ].filter(Boolean);
}

/** @type {import('.').ProductDefinition} */
export default {
  resultsRoute: 'FlightResults',
  supplierNoun: 'airline',
  documentName: 'Ticket',
  hasTicketNumbers: true,
  referenceLabel: 'PNR',
  rulesTitle: 'Fare rules',
  Itinerary: FlightItinerary,
  SeatPicker,
  renderDocumentSection: renderFlightSection,
  getPartLabel,
  BookingSection: CheckInNotices,
  listActions,
  listReminders: listFlightReminders,
  reissue: FLIGHT_REISSUE,
};
