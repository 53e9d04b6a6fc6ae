// A traveller's form values and rules, driven by the quote's slot for that traveller.
import * as v from 'valibot';

import { addToDate, getDateDifference, getToday } from '../../utils/dates';
import { FIELD_MESSAGES } from '../../utils/errorMessages';
import { capitalize, formatName } from '../../utils/text';
import {
  nameSchema,
  panSchema,
  passportNumberSchema,
  typedDateSchema,
} from '../../utils/validation';

const PASSPORT_VALIDITY_MONTHS = 6;
const CHILD_MIN_AGE = 2;
const ADULT_MIN_AGE = 12;

const GENDERS_BY_TITLE = { Mr: 'male', Ms: 'female', Mrs: 'female', Mstr: 'male', Miss: 'female' };

export function listTitles(slot) {
  const titles = slot.type === 'adult' ? ['Mr', 'Ms', 'Mrs'] : ['Mstr', 'Miss'];
  return titles.filter(title => !slot.gender || GENDERS_BY_TITLE[title] === slot.gender);
}

/** The position of `slots[index]` among the slots of its type, from 0. */
export function getIndexWithinType(slots, index) {
  return slots.slice(0, index).filter(slot => slot.type === slots[index].type).length;
}

/** `Adult 1` */
export function getSlotName(slots, index) {
  return `${capitalize(slots[index].type)} ${getIndexWithinType(slots, index) + 1}`;
}

export function createBlankTraveller(slot) {
  return {
    type: slot.type,
    title: '',
    firstName: '',
    lastName: '',
    hasNoLastName: false,
    dob: '',
    passportNo: '',
    passportExpiry: '',
    nationality: 'IN',
    pan: '',
  };
}

/** The name in a traveller's form values, without a last name that was typed and then hidden. */
export function formatTypedName(traveller) {
  return formatName(traveller.hasNoLastName ? { ...traveller, lastName: '' } : traveller);
}

export function getTypeByAge(age) {
  return age < CHILD_MIN_AGE ? 'infant' : age < ADULT_MIN_AGE ? 'child' : 'adult';
}

function getAgeError(dob, slot, { travelDate, lastTravelDate }) {
  if (dob > getToday()) {
    return FIELD_MESSAGES.invalid_dob;
  }
  if (slot.age !== null) {
    return getDateDifference(dob, travelDate, 'years') === slot.age
      ? null
      : FIELD_MESSAGES.age_differs_from_search;
  }
  const type = getTypeByAge(getDateDifference(dob, lastTravelDate, 'years'));
  return type === slot.type ? null : FIELD_MESSAGES[`book_as_${type}`];
}

function createRequirementEntries(slot, trip) {
  const minExpiryDate = addToDate(trip.lastTravelDate, PASSPORT_VALIDITY_MONTHS, 'months');
  const entriesByRequirement = {
    dob: {
      dob: v.pipe(
        typedDateSchema,
        v.check(
          dob => !getAgeError(dob, slot, trip),
          issue => getAgeError(issue.input, slot, trip),
        ),
      ),
    },
    passport: {
      passportNo: passportNumberSchema,
      passportExpiry: v.pipe(
        typedDateSchema,
        v.minValue(minExpiryDate, FIELD_MESSAGES.passport_expires_soon),
      ),
    },
    nationality: { nationality: v.pipe(v.string(), v.nonEmpty('Choose the nationality.')) },
    pan: { pan: panSchema },
  };
  return Object.assign(
    {},
    ...slot.requiredFields.map(requirement => entriesByRequirement[requirement]),
  );
}

/** Outputs a traveller of a hold request. `trip` has `travelDate` and `lastTravelDate`. */
export function createTravellerSchema(slot, trip) {
  return v.lazy(values =>
    v.pipe(
      v.object({
        title: v.picklist(listTitles(slot), 'Choose a title.'),
        firstName: nameSchema,
        ...(!values.hasNoLastName && { lastName: nameSchema }),
        ...createRequirementEntries(slot, trip),
      }),
      v.transform(traveller => ({
        lastName: '',
        ...traveller,
        gender: GENDERS_BY_TITLE[traveller.title],
      })),
    ),
  );
}
