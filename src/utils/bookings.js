// Facts that follow from a booking as the API returns it.
import { addToDate, getToday } from './dates';

/** Whether its ticket or voucher is valid. It stays so until a requested cancellation completes. */
export function isTicketed({ status }) {
  return status === 'confirmed' || status === 'cancel_requested';
}

export function isUpcoming(booking) {
  // Yesterday in India is still today west of it.
  return isTicketed(booking) && booking.lastTravelDate >= addToDate(getToday(), -1);
}

export function hasOpenChange({ changes }) {
  return changes.some(change => change.state === 'requested');
}

export function wasConfirmed({ events }) {
  return events.some(event => event.status === 'confirmed');
}

export function isPackageItem({ packageMarkupPaise }) {
  return packageMarkupPaise !== null;
}

export function listActiveTravellers({ travellers }) {
  return travellers.filter(traveller => !traveller.isCancelled);
}

/** The directions or rooms that still stand, for one traveller if `travellerIndex` is given. */
export function listPartIndexes({ priceLines }, travellerIndex) {
  const lines = priceLines.filter(
    line => travellerIndex === undefined || [null, travellerIndex].includes(line.travellerIndex),
  );
  return [...new Set(lines.map(line => line.partIndex))].sort((first, second) => first - second);
}
