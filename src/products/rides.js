import renderFactSection from '../documents/factSection';
import DriverCard from '../screens/Rides/DriverCard';
import { CAB_EXTRAS, TRANSFER_EXTRAS } from '../screens/Rides/extras';
import { describeVehicle, listTripFacts } from '../screens/Rides/facts';
import RideItinerary from '../screens/Rides/RideItinerary';
import { joinParts } from '../utils/text';

function renderDocumentSection({ details, extras }) {
  const { title, subtitle } = describeVehicle(details.vehicle);
  const { driver } = details;
  return renderFactSection('Trip', [
    ['Vehicle', joinParts(title, subtitle)],
    ...listTripFacts(details, extras),
    [
      'Driver',
      driver
        ? joinParts(driver.name, driver.phone, driver.vehicleNo)
        : 'Assigned before the pickup',
    ],
  ]);
}

const RIDE = {
  supplierNoun: 'operator',
  documentName: 'Voucher',
  referenceLabel: 'Voucher',
  rulesTitle: 'Terms',
  Itinerary: RideItinerary,
  BookingSection: DriverCard,
  renderDocumentSection,
  getPartLabel: details => details.vehicle.className,
};

/** @type {import('.').ProductDefinition} */
export const cab = { ...RIDE, resultsRoute: 'CabResults', extras: CAB_EXTRAS };

/** @type {import('.').ProductDefinition} */
export const transfer = { ...RIDE, resultsRoute: 'TransferResults', extras: TRANSFER_EXTRAS };
