export const STATUSES = {
  held: { title: 'On hold', tone: 'warning' },
  pending_payment: { title: 'Confirming', tone: 'warning' },
  confirmed: { title: 'Confirmed', tone: 'success' },
  cancel_requested: { title: 'Cancelling', tone: 'warning' },
  cancelled: { title: 'Cancelled', tone: 'neutral' },
  refunded: { title: 'Refunded', tone: 'info' },
  failed: { title: 'Failed', tone: 'error' },
};

/** A confirmed booking shows its product's own state, which a visa has, in place of its status. */
const PRODUCT_STATES = {
  submitted: { title: 'Submitted', tone: 'info' },
  in_review: { title: 'In review', tone: 'warning' },
  issued: { title: 'Issued', tone: 'success' },
  rejected: { title: 'Rejected', tone: 'error' },
};

const FAILURE_REASONS = {
  hold_expired: 'The time ran out before this was booked.',
  hold_released: 'You released this before paying.',
  fare_changed: 'The price went up before this could be booked.',
  sold_out: 'This sold out before it could be booked.',
  supplier_refused: 'The supplier could not book this.',
  group_failed: 'This was cancelled because another part could not be booked.',
};

/** The `{title, tone}` of a booking's status. */
export function describeStatus({ status, failureCode, productState }) {
  if (status === 'confirmed' && productState in PRODUCT_STATES) {
    return PRODUCT_STATES[productState];
  }
  return status === 'failed' && failureCode === 'group_failed'
    ? STATUSES.cancelled
    : STATUSES[status];
}

export function getFailureReason({ failureCode }) {
  return FAILURE_REASONS[failureCode];
}
