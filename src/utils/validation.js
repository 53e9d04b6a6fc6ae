// valibot schemas of typed text. Each normalises as the server does, then validates.
import * as v from 'valibot';

import { parseTypedDate } from './dates';
import { FIELD_MESSAGES } from './errorMessages';
import { formatPaise, parseRupees } from './money';
import { isValidGstin, isValidPan, normalizeTaxId } from './taxIds';
import { collapseWhitespace } from './text';

const MOBILE_PATTERN = /^((\+91|0091|91|0)?[6-9]\d{9}|\+(?!91)\d{8,15})$/;

/** Text that `parse` converts, and that is refused with `message` if the result is null. */
export function createParsedSchema(parse, message) {
  return v.pipe(
    v.string(message),
    v.transform(parse),
    v.check(value => value !== null, message),
  );
}

function createTextSchema(normalize, isValid, message) {
  return createParsedSchema(text => (isValid(normalize(text)) ? normalize(text) : null), message);
}

/** One line of text that must not be blank. */
export function createRequiredSchema(message = FIELD_MESSAGES.missing) {
  return v.pipe(
    createTextSchema(collapseWhitespace, Boolean, message),
    v.check(text => (text ?? '').length <= 200, FIELD_MESSAGES.string_too_long),
  );
}

/** Blank text becomes null; other text must pass `schema`. */
export function allowBlank(schema) {
  return v.pipe(
    v.string(),
    v.transform(text => text.trim() || null),
    v.nullable(schema),
  );
}

const nameRuleSchema = createTextSchema(
  collapseWhitespace,
  name => /^[A-Za-z ]{2,40}$/.test(name),
  FIELD_MESSAGES.invalid_name,
);

export const nameSchema = v.pipe(
  v.string(),
  v.regex(/\S/, 'Enter the name as it is on the ID.'),
  nameRuleSchema,
);

export const mobileSchema = createTextSchema(
  text => text.replace(/[^A-Za-z\d+]/g, ''),
  mobile => MOBILE_PATTERN.test(mobile),
  FIELD_MESSAGES.invalid_mobile,
);

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/, FIELD_MESSAGES.invalid_email),
);

export const gstinSchema = createTextSchema(
  normalizeTaxId,
  isValidGstin,
  FIELD_MESSAGES.invalid_gstin,
);

export const panSchema = createTextSchema(normalizeTaxId, isValidPan, FIELD_MESSAGES.invalid_pan);

export const passportNumberSchema = createTextSchema(
  text => text.replace(/\s/g, '').toUpperCase(),
  number => /^[A-Z0-9]{5,15}$/.test(number),
  FIELD_MESSAGES.invalid_passport,
);

/** Outputs paise. */
export const amountSchema = createParsedSchema(parseRupees, FIELD_MESSAGES.invalid_amount);

/** Outputs `YYYY-MM-DD`. */
export const typedDateSchema = createParsedSchema(parseTypedDate, FIELD_MESSAGES.invalid_date);

/** Outputs paise, and refuses zero and anything above `maxPaise`. */
export function createPositiveAmountSchema(maxPaise) {
  return v.pipe(
    amountSchema,
    v.check(paise => paise !== 0, 'Enter more than ₹0.'),
    v.check(paise => paise <= maxPaise, `Enter at most ${formatPaise(maxPaise)}.`),
  );
}

export const passwordSchema = v.pipe(v.string(), v.nonEmpty('Enter your password.'));

export const newPasswordSchema = v.pipe(v.string(), v.minLength(8, 'Use at least 8 characters.'));
