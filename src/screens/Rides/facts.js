// What screens and vouchers say about a cab or a transfer, as `[label, text]` pairs.
import { formatDate, formatDuration, formatLocalTime } from '../../utils/dates';
import { formatPaise } from '../../utils/money';
import { formatCount, joinParts } from '../../utils/text';

export const MAX_TRAVELLER_COUNT = 12;

function formatExtraRates({ extraKmPaise, extraHourPaise }) {
  return joinParts(
    extraKmPaise && `${formatPaise(extraKmPaise)} a km`,
    extraHourPaise && `${formatPaise(extraHourPaise)} an hour`,
  );
}

export function describeVehicle({ className, modelNames, seatCount, luggageCount }) {
  const icon = seatCount > 7 ? 'van-passenger' : seatCount > 4 ? 'car-estate' : 'car-side';
  return {
    icon,
    title: className,
    subtitle: joinParts(
      modelNames,
      formatCount(seatCount, 'seat'),
      formatCount(luggageCount, 'bag'),
    ),
  };
}

/** What differs between the vehicles of one search. */
export function listRateFacts(details) {
  const allowance = joinParts(
    details.includedKm && `${details.includedKm} km`,
    details.hourCount && `${details.hourCount} hours`,
  );
  return [
    ['Allowance', allowance],
    ['Beyond that', formatExtraRates(details)],
    ['Journey', details.durationMinutes && `About ${formatDuration(details.durationMinutes)}`],
    ['Includes', joinParts(...details.inclusions)],
    ['Paid to the driver', joinParts(...details.exclusions)],
  ];
}

export function listTripFacts(details, extras = {}) {
  const { pickupAt, pickupName, dropName, travellerCount, luggageCount } = details;
  const address = extras.pickupAddress ?? extras.address;
  return [
    ['Pickup', joinParts(pickupName, `${formatDate(pickupAt)}, ${formatLocalTime(pickupAt)}`)],
    ['Drop', dropName],
    ['Return', details.returnDate && formatDate(details.returnDate)],
    ['Address', ![pickupName, dropName].includes(address) && address],
    ['Flight', extras.flightNo],
    [
      'Party',
      travellerCount &&
        joinParts(formatCount(travellerCount, 'traveller'), formatCount(luggageCount, 'suitcase')),
    ],
    ...listRateFacts(details),
  ];
}
