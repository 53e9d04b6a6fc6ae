const PAN = '[A-Z]{5}\\d{4}[A-Z]';
const TAN = '[A-Z]{4}\\d{5}[A-Z]';
const STATE_CODE = '(0[1-9]|[12]\\d|3[0-8]|97)';

const PAN_PATTERN = new RegExp(`^${PAN}$`);
// A government body's GSTIN has D in place of Z, and may hold a TAN in place of the PAN.
const GSTIN_PATTERN = new RegExp(`^${STATE_CODE}(${PAN}[1-9A-Z][ZD]|${TAN}[1-9A-Z]D)[0-9A-Z]$`);
const CHECK_DIGIT_RADIX = 36;

/** Upper-cases a GSTIN or PAN and removes its whitespace. */
export function normalizeTaxId(text) {
  return (text ?? '').replace(/\s/g, '').toUpperCase();
}

export function isValidPan(text) {
  return PAN_PATTERN.test(normalizeTaxId(text));
}

/** Checks the pattern only: a wrong check digit is a warning, not an error. */
export function isValidGstin(text) {
  return GSTIN_PATTERN.test(normalizeTaxId(text));
}

/** Checks the pattern and the 15th character, a Luhn mod 36 check digit. */
export function hasValidGstinCheckDigit(text) {
  if (!isValidGstin(text)) {
    return false;
  }
  const checksum = [...normalizeTaxId(text)].reduce((sum, character, index) => {
    const product = parseInt(character, CHECK_DIGIT_RADIX) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(product / CHECK_DIGIT_RADIX) + (product % CHECK_DIGIT_RADIX);
  }, 0);
  return checksum % CHECK_DIGIT_RADIX === 0;
}
