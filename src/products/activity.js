import renderFactSection from '../documents/factSection';
import ActivityItinerary from '../screens/Activities/ActivityItinerary';
import { listActivityFacts } from '../screens/Activities/facts';
import { formatDuration } from '../utils/dates';

/** @type {import('.').ProductDefinition} */
export default {
  resultsRoute: 'ActivityResults',
  supplierNoun: 'organiser',
  documentName: 'Voucher',
  referenceLabel: 'Voucher',
  rulesTitle: 'Terms',
  Itinerary: ActivityItinerary,
  renderDocumentSection: ({ details }) =>
    renderFactSection('Activity', [
      ...listActivityFacts(details),
      ['Duration', formatDuration(details.durationMinutes)],
      ['About', details.description],
    ]),
  getPartLabel: details => details.title,
};
