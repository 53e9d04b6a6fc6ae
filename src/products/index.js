import activity from './activity';
import bus from './bus';
import flight from './flight';
import hotel from './hotel';
import insurance from './insurance';
import { cab, transfer } from './rides';
import visa from './visa';

/**
 * What a product gives the shared screens: Home, Review, Payment, Booking Detail and the documents.
 * `details` is the product's details object of an offer, quote or booking.
 * @typedef {object} ProductDefinition
 * @property {string} resultsRoute Takes the params `{criteria, selectFor?}`, and hands the chosen
 *   offers to `useOfferSelection`.
 * @property {string} supplierNoun As in "Confirming with the airline".
 * @property {string} documentName "Ticket", "Voucher" or "Policy".
 * @property {boolean} [hasTicketNumbers] Whether each traveller's own number is shown.
 * @property {string} referenceLabel What its `pnr` is called.
 * @property {import('react').ComponentType<{details, extras?, booking?, action?}>} Itinerary The
 *   content of the trip's card in Review and Booking Detail. `action` is a node for its top right.
 * @property {(booking: object) => import('../documents/html').Html} renderDocumentSection
 * @property {(details, partIndex: number, segmentIndex?: number | null) => string} getPartLabel
 *   Names a direction, room or segment, such as "DEL to BOM".
 * @property {string} [rulesTitle] Replaces "Rules", as "Fare rules" does.
 * @property {(instant: string, details) => string} [formatDeadline] Replaces IST in penalty tiers.
 * @property {object[]} [cancellationSteps] <Timeline> steps, where cancellation does not go by time.
 * @property {(refusal, navigation) => boolean} [handleUnavailable] Returns true if it has taken
 *   the agent somewhere better than fresh results, such as a refreshed seat map.
 * @property {import('react').ComponentType<SeatPickerProps>} [SeatPicker]
 * @property {ProductExtras} [extras] The product's own fields in Review.
 * @property {import('react').ComponentType<{booking}>} [BookingSection] Its own cards in Booking Detail.
 * @property {(booking) => Array<{title, icon, Sheet?, routeName?}>} [listActions] Its own actions on a
 *   booking that was confirmed. A `Sheet` gets `{booking, title, onClose}`, and a route `{bookingId}`.
 * @property {(booking, context: {airlines}) => Array<{name, title, text, at}>} [listReminders]
 *   Replaces the reminder that comes a day before the booking starts.
 * @property {ProductReissue} [reissue]
 */

/**
 * The results screen passes `selectFor` to `useOffers`, which searches the supplier of its `bookingId`.
 * @typedef {object} ProductReissue
 * @property {(booking, partIndex: number) => string} getPartDate
 * @property {(booking, partIndex: number, date: string) => object} buildCriteria
 */

/**
 * @typedef {object} SeatPickerProps
 * @property {object} seatMap
 * @property {object[]} addOns The free seats of that map.
 * @property {Record<string, string>} initialsByCode Seats that this party has chosen.
 * @property {string | undefined} selectedCode The current traveller's.
 * @property {(code: string | null) => void} onSelect
 */

/**
 * @typedef {object} ProductExtras
 * @property {(quote: object) => object} getInitialValues
 * @property {(quote: object) => import('valibot').GenericSchema} createSchema Outputs the hold's `extras`.
 * @property {import('react').ComponentType<{name: string, quote: object}>} Fields Form fields under `name`.
 * @property {(values: object) => boolean} [hasUploads] Extras with this are not kept in the draft, where
 *   they could pass to another traveller. Going back asks first while it is true.
 */

// Functions, so that Metro loads a product's code on first use.
const DEFINITIONS = {
  flight: () => flight,
  hotel: () => hotel,
  bus: () => bus,
  visa: () => visa,
  cab: () => cab,
  transfer: () => transfer,
  activity: () => activity,
  insurance: () => insurance,
};

/** The route that each Home tile opens, by product or `forexSim`. */
export const ENTRY_ROUTES = {
  flight: 'FlightSearch',
  hotel: 'HotelSearch',
  bus: 'BusSearch',
  visa: 'VisaSearch',
  forexSim: 'ForexSim',
  package: 'PackageBuilder',
  cab: 'CabSearch',
  transfer: 'TransferSearch',
  activity: 'ActivitySearch',
  insurance: 'InsuranceSearch',
};

/** @returns {ProductDefinition} */
export function getProduct(product) {
  return DEFINITIONS[product]();
}
