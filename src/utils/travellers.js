// What Booking Detail and the ticket say about one traveller.
import { getProduct } from '../products';
import { formatAddOn } from './addOns';
import { listPartIndexes } from './bookings';

export function listTicketNumbers(booking, traveller) {
  const tickets = booking.tickets.filter(ticket => ticket.travellerIndex === traveller.index);
  return [...new Set(tickets.map(ticket => ticket.number))];
}

/** Their room or seat, their add-ons, and their directions if those are fewer than the booking's. */
export function listInclusions(booking, traveller) {
  const { getPartLabel } = getProduct(booking.product);
  const partIndexes = listPartIndexes(booking);
  const ownPartIndexes = listPartIndexes(booking, traveller.index);
  const hasFewerParts =
    !traveller.label && ownPartIndexes.length > 0 && ownPartIndexes.length < partIndexes.length;
  const hasSeveralSegments =
    partIndexes.length > 1 || booking.tickets.some(ticket => ticket.segmentIndex > 0);

  const describeAddOn = addOn =>
    hasSeveralSegments && addOn.partIndex !== null
      ? `${formatAddOn(addOn)} (${getPartLabel(booking.details, addOn.partIndex, addOn.segmentIndex)})`
      : formatAddOn(addOn);

  return [
    traveller.label,
    hasFewerParts &&
      `${ownPartIndexes.map(index => getPartLabel(booking.details, index)).join(', ')} only`,
    ...booking.addOns
      .filter(addOn => addOn.travellerIndex === traveller.index && !addOn.isFailed)
      .map(describeAddOn),
  ].filter(Boolean);
}
