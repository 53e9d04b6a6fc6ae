import { getErrorMessage } from '../../utils/errorMessages';

const MESSAGES = {
  change_in_progress: 'Another change to this booking is in progress. Wait for it to finish.',
  change_not_allowed: 'The supplier does not allow this change now.',
  change_quote_expired: 'These amounts have expired. Get a new quote.',
  supplier_refused: 'The supplier could not price this change.',
  other_supplier: 'A booking can only move to an option from the same supplier.',
  infant_without_adult: 'Each infant must travel with an adult. Cancel the infant too.',
  journeys_overlap: 'This would put the flights out of order. Change the other direction first.',
  passport_expires_soon: 'A passport would expire within 6 months of the new date.',
  book_as_child: 'An infant turns 2 before the new date, and needs a new booking.',
  book_as_adult: 'A child turns 12 before the new date, and needs a new booking.',
  nothing_selected: 'What you chose is already cancelled.',
  duplicate_add_on:
    'A traveller already has an extra of this kind there. Remove it from your choice.',
  unknown_add_on:
    'A traveller no longer travels where you added an extra. Remove it from your choice.',
};

export default function getChangeErrorMessage(error) {
  const [fieldCode] = Object.values(error.fieldCodes);
  return MESSAGES[fieldCode] ?? getErrorMessage(error, MESSAGES);
}
