const PAISE_PER_RUPEE = 100;
const MINUS_SIGN = '−';

const CURRENCY_PREFIX = /^(₹|rs\.?|inr)\s*/i;
const CURRENCY_SUFFIX = /\s*(\/[-=]|₹|rs\.?|inr|rupees?)$/i;
// Digits that are ungrouped, or grouped in the Indian (1,48,250) or Western (148,250) way.
const RUPEE_DIGITS = /^(\d*|\d{1,2}([, ]\d{2})*[, ]\d{3}|\d{1,3}([, ]\d{3})+)$/;
const PAISE_DIGITS = /^\d{0,2}$/;

/** Formats integer paise as `₹1,48,250` or `₹1,48,250.50`. Hermes's Intl output varies by OS. */
export function formatPaise(paise) {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = digits.slice(0, -2).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  const fraction = digits.endsWith('00') ? '' : `.${digits.slice(-2)}`;
  return `${paise < 0 ? MINUS_SIGN : ''}₹${rupees}${fraction}`;
}

/**
 * Parses a typed amount, such as `Rs. 1,500/-`.
 * @returns {number | null} Paise, or null if `text` is negative, malformed or ambiguous (`1,50`).
 */
export function parseRupees(text) {
  const amount = String(text ?? '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .replace(/, /g, ',');
  const [rupees, fraction = '', ...extraParts] = amount.split('.');
  const isWellFormed =
    /\d/.test(amount) &&
    extraParts.length === 0 &&
    RUPEE_DIGITS.test(rupees) &&
    PAISE_DIGITS.test(fraction);
  if (!isWellFormed) {
    return null;
  }
  const paise =
    Number(rupees.replace(/\D/g, '')) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

/** The text of an amount field that `parseRupees` reads back as `paise`. */
export function formatAmountInput(paise) {
  return formatPaise(paise).replace(/[₹,]/g, '');
}
