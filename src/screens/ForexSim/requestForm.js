// The options, values and schema of the forex and SIM request form.
import * as v from 'valibot';

import countries from '../../assets/countries.json';
import { COUNTRY_OPTIONS } from '../../utils/countries';
import { formatAmountInput, parseRupees } from '../../utils/money';
import {
  createParsedSchema,
  createRequiredSchema,
  mobileSchema,
  nameSchema,
} from '../../utils/validation';

const MAJOR_CURRENCIES = ['USD', 'EUR', 'GBP'];
const MAX_AMOUNT_IN_HUNDREDTHS = 999_999_999_999;

export const DESTINATION_OPTIONS = COUNTRY_OPTIONS.filter(({ value }) => value !== 'IN');

export const INITIAL_VALUES = {
  kind: 'forex',
  country: '',
  travelDate: '',
  currency: '',
  amount: '',
  simPlan: '',
  recipientName: '',
  recipientMobile: '',
  address: '',
  pinCode: '',
};

export const MESSAGES = {
  invalid_pin_code: 'Enter the 6-digit PIN code.',
  date_too_soon: 'Choose a date after today.',
  date_too_far: 'Choose a date within a year.',
  too_many_forex_sim_requests:
    'Too many requests are waiting. Cancel some, or wait for their dispatch.',
};

/** The country's own currency first, then those that are changed everywhere. */
export function listCurrencies(countryCode) {
  const localCurrency = countries.find(({ code }) => code === countryCode)?.currency;
  return [...new Set([localCurrency, ...MAJOR_CURRENCIES])].filter(Boolean);
}

function parseAmount(text) {
  const hundredths = parseRupees(text);
  return hundredths > 0 && hundredths <= MAX_AMOUNT_IN_HUNDREDTHS
    ? formatAmountInput(hundredths)
    : null;
}

function parsePinCode(text) {
  const pinCode = text.replace(/[\s-]/g, '');
  return /^[1-9]\d{5}$/.test(pinCode) ? pinCode : null;
}

const ENTRIES_BY_KIND = {
  forex: {
    currency: createRequiredSchema('Choose the currency.'),
    amount: createParsedSchema(parseAmount, 'Enter the amount in digits, like 2,500.'),
  },
  sim: { simPlan: createRequiredSchema('Choose a plan.') },
};

/** Outputs a NewForexSimRequest. */
export const REQUEST_SCHEMA = v.lazy(values =>
  v.object({
    kind: v.string(),
    country: createRequiredSchema('Choose the country.'),
    travelDate: createRequiredSchema('Choose the travel date.'),
    ...ENTRIES_BY_KIND[values.kind],
    recipientName: nameSchema,
    recipientMobile: mobileSchema,
    address: createRequiredSchema('Enter the house, street and city.'),
    pinCode: createParsedSchema(parsePinCode, MESSAGES.invalid_pin_code),
  }),
);
