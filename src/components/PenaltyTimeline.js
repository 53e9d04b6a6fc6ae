import { listPenaltyPeriods } from '../utils/cancellation';
import { formatIndiaTime } from '../utils/dates';
import Price from './Price';
import Text from './Text';
import Timeline from './Timeline';

const formatIndiaInstant = instant => `${formatIndiaTime(instant)} IST`;

function describePeriod({ endsAt }, index, formatInstant) {
  if (endsAt) {
    return `Until ${formatInstant(endsAt)}`;
  }
  return index === 0 ? 'At any time' : 'After that';
}

/** A cancellation or reissue policy. A penalty of `netPaise` or more reads as `fullPenaltyText`. */
export default function PenaltyTimeline({
  policy,
  netPaise,
  fullPenaltyText = 'No refund',
  formatInstant = formatIndiaInstant,
}) {
  if (policy === null) {
    return (
      <Text color="textMuted">
        The supplier has not stated its charges. Don’t assume that it is free.
      </Text>
    );
  }

  const steps = listPenaltyPeriods(policy).map((period, index) => {
    const title = describePeriod(period, index, formatInstant);
    if (period.penaltyPaise > 0 && period.penaltyPaise < netPaise) {
      return { title, color: 'warning', trailing: <Price paise={period.penaltyPaise} /> };
    }
    const [color, text] =
      period.penaltyPaise === 0 ? ['success', 'Free'] : ['error', fullPenaltyText];
    const trailing = (
      <Text variant="strong" color={color}>
        {text}
      </Text>
    );
    return { title, color, trailing };
  });

  return <Timeline steps={steps} />;
}
