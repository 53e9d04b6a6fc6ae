import { getNow } from './clock';
import { addToDate, formatDate, formatLocalTime, getLocalDate } from './dates';

/** The periods of a penalty policy that have not ended, as `{startsAt, endsAt, penaltyPaise}`. */
export function listPenaltyPeriods(policy) {
  return [{ startsAt: null, penaltyPaise: 0 }, ...policy]
    .map((tier, index) => ({ ...tier, endsAt: policy[index]?.startsAt ?? null }))
    .filter(period => period.endsAt === null || Date.parse(period.endsAt) > getNow())
    .filter((period, index, periods) => period.penaltyPaise !== periods[index + 1]?.penaltyPaise);
}

/** A period that ends at midnight includes none of the day that starts then. */
function getLastDate(endsAt) {
  return addToDate(getLocalDate(endsAt), formatLocalTime(endsAt) === '00:00' ? -1 : 0);
}

/** The `{text, color, isFree}` of an offer's cancellation terms as of now. */
export function describeCancellation({ cancellationPolicy, netPaise }) {
  if (cancellationPolicy === null) {
    return { text: 'Cancellation terms not stated', color: 'textMuted', isFree: false };
  }
  const [{ penaltyPaise, endsAt }] = listPenaltyPeriods(cancellationPolicy);
  if (penaltyPaise === 0) {
    const text = endsAt
      ? `Free cancellation until ${formatDate(getLastDate(endsAt), 'D MMM')}`
      : 'Free cancellation';
    return { text, color: 'success', isFree: true };
  }
  return penaltyPaise >= netPaise
    ? { text: 'Non-refundable', color: 'error', isFree: false }
    : { text: 'Partly refundable', color: 'warning', isFree: false };
}
