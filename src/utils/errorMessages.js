// The users' words for the API's error codes. A screen passes its own codes as `overrides`.

export const OFFLINE_REASON = 'You’re offline. Connect to continue.';

const ERROR_MESSAGES = {
  network: 'We can’t reach Safardesk. Check your connection and try again.',
  timeout: 'This is taking too long. Try again.',
  service_unavailable: 'Safardesk is not answering right now. Try again in a moment.',
  integration_unavailable: 'The supplier is not answering right now. Try again in a moment.',
  too_many_requests: 'Too many attempts. Wait a few minutes and try again.',
  request_entity_too_large: 'That is too large to send.',
  invalid_fields: 'Check the highlighted details.',
  invalid_value: 'Remove unusual characters and try again.',
  forbidden: 'Only the agency’s owner can do this.',
  not_found: 'We couldn’t find this. It may have been removed.',
  kyc_pending: 'You can book once your PAN and GST documents are approved.',
  agency_suspended: 'Your agency is suspended, so it can’t book. Contact Safardesk support.',
  insufficient_balance: 'Your balance does not cover this. Top up and try again.',
  invalid_transition: 'This has changed in the meantime. Refresh and check its status.',
  offer_expired: 'This price has expired. Search again for fresh prices.',
  sold_out: 'This has just sold out. Choose another option.',
  add_on_unavailable: 'A seat or extra that you chose is no longer available. Choose another.',
  supplier_refused: 'The supplier did not accept this. Choose another option.',
  too_many_holds: 'You have too many unpaid holds. Pay for or release some first.',
  hold_expired: 'The hold has ended. Search again for fresh prices.',
};

export const FIELD_MESSAGES = {
  missing: 'Fill this in.',
  string_too_long: 'This is too long. Shorten it.',
  invalid_name:
    'Use 2 to 40 letters. Spell out an initial, put a space for a dot or hyphen, and leave out an apostrophe.',
  invalid_mobile: 'Enter a 10-digit mobile number, or add the country code.',
  invalid_email: 'Enter an e-mail address, like name@example.com.',
  invalid_gstin: 'Enter the 15-character GSTIN, like 27AAPFU0939F1ZV.',
  invalid_pan: 'Enter the 10-character PAN, like AAPFU0939F.',
  invalid_passport: 'Enter the passport number, with letters and digits only.',
  state_gstin_mismatch: 'Choose the state in which the GSTIN is registered.',
  wrong_password: 'That password is not right.',
  invalid_amount: 'Enter an amount in rupees, like 5,000 or 1024.10.',
  invalid_date: 'Enter the date as DD/MM/YYYY.',
  invalid_dob: 'Check the date of birth: it must be in the past.',
  duplicate_passport: 'Another traveller has this passport number. Check it.',
  passport_expires_soon: 'The passport must be valid for at least 6 months after the trip.',
  book_as_infant: 'This traveller is under 2 on the last travel date. Search again with an infant.',
  book_as_child: 'This traveller is 2 to 11 on the last travel date. Search again with a child.',
  book_as_adult:
    'This traveller is 12 or older on the last travel date. Search again with an adult.',
  age_differs_from_search: 'This does not match the age that you searched with.',
  nominee_is_insured: 'The nominee must be someone other than the insured traveller.',
  female_only: 'This seat is for women only.',
  male_only: 'This seat is for men only.',
};

export function getErrorMessage(error, overrides = {}) {
  return overrides[error.code] ?? ERROR_MESSAGES[error.code] ?? 'Something went wrong. Try again.';
}

export function getFieldMessage(code, overrides = {}) {
  return overrides[code] ?? FIELD_MESSAGES[code] ?? 'Check this and try again.';
}
