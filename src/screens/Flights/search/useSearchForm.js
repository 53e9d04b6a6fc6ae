import { useState } from 'react';

import { useFlightSearchStore } from '../../../store/flightSearches';
import {
  createDefaultCriteria,
  createNextLeg,
  createReturnLeg,
  getTripType,
  moveToFuture,
  setLegDate,
  validateLegs,
} from '../criteria';

const createDraft = criteria => ({ criteria, tripType: getTripType(criteria.legs) });

function createInitialDraft() {
  const [lastCriteria] = useFlightSearchStore.getState().recentSearches;
  // A fare-type filter that carried over unnoticed would hide fares.
  return createDraft(
    lastCriteria ? { ...moveToFuture(lastCriteria), fareTypes: [] } : createDefaultCriteria(),
  );
}

function convertLegs([first, second], tripType) {
  if (tripType === 'oneWay') {
    return [first];
  }
  return [
    first,
    tripType === 'return'
      ? createReturnLeg(first, second?.date ?? null)
      : (second ?? createNextLeg(first)),
  ];
}

/** The search screen's criteria, which start as the last search's. Errors show after `validate`. */
export default function useSearchForm() {
  const [{ criteria, tripType }, setDraft] = useState(createInitialDraft);
  const [isValidated, setIsValidated] = useState(false);
  const { legs } = criteria;
  const legErrors = validateLegs(legs);
  const isValid = legErrors.every(errors => Object.keys(errors).length === 0);

  function setLegs(newLegs, newTripType = tripType) {
    const validLegs = newTripType === 'multiCity' ? newLegs : convertLegs(newLegs, newTripType);
    setDraft({ criteria: { ...criteria, legs: validLegs }, tripType: newTripType });
  }

  function setRoute(legIndex, route) {
    setLegs(
      legs.map((leg, index) => {
        if (index === legIndex + 1 && !leg.origin) {
          return { ...leg, origin: route.destination ?? null };
        }
        return index === legIndex ? { ...leg, ...route } : leg;
      }),
    );
  }

  function validate() {
    setIsValidated(true);
    return isValid;
  }

  return {
    criteria,
    tripType,
    hasErrors: isValidated && !isValid,
    getLegErrors: legIndex => (isValidated && legErrors[legIndex]) || {},
    validate,
    setRoute,
    setDate: (legIndex, date) => setLegs(setLegDate(legs, legIndex, date)),
    setReturnDate: date => setLegs([legs[0], createReturnLeg(legs[0], date)], 'return'),
    addLeg: () => setLegs([...legs, createNextLeg(legs.at(-1))]),
    removeLeg: legIndex => setLegs(legs.filter((_, index) => index !== legIndex)),
    changeTripType: type => type !== tripType && setLegs(convertLegs(legs, type), type),
    update: fields => setDraft({ criteria: { ...criteria, ...fields }, tripType }),
    load: newCriteria => setDraft(createDraft(newCriteria)),
  };
}
