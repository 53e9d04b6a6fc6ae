import * as v from 'valibot';

import renderHotelSection from '../documents/hotelSection';
import HotelItinerary from '../screens/Hotels/HotelItinerary';
import { formatDeadline } from '../screens/Hotels/labels';
import SpecialRequestsCard from '../screens/Hotels/SpecialRequestsCard';

const EXTRAS_SCHEMA = v.object({
  specialRequests: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(500, 'Keep this under 500 characters.'),
  ),
});

/** @type {import('.').ProductDefinition} */
export default {
  resultsRoute: 'RoomSelect',
  supplierNoun: 'hotel',
  documentName: 'Voucher',
  referenceLabel: 'Voucher',
  rulesTitle: 'Terms',
  formatDeadline,
  Itinerary: HotelItinerary,
  renderDocumentSection: renderHotelSection,
  getPartLabel: (_details, partIndex) => `Room ${partIndex + 1}`,
  extras: {
    getInitialValues: () => ({ specialRequests: '' }),
    createSchema: () => EXTRAS_SCHEMA,
    Fields: SpecialRequestsCard,
  },
};
