import { listPenaltyPeriods } from '../utils/cancellation';
import { formatIndiaTime } from '../utils/dates';
import Price, { TradeOnly } from './Price';
import Text from './Text';
import Timeline from './Timeline';

const formatIndiaInstant = instant => `${formatIndiaTime(instant)} IST`;

function describePeriod({ endsAt }, index, formatInstant) {
  if (endsAt) {
    return `Until ${formatInstant(endsAt)}`;
  }
  return index === 0 ? 'At any time' : 'After that';
}

function Outcome({ color, text }) {
  return (
    <Text variant="strong" color={color}>
      {text}
    </Text>
  );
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
      // A penalty is often a round share of the net, from which a customer could work the net out.
      const trailing = (
        <TradeOnly fallback={<Outcome color="warning" text="With a charge" />}>
          <Price paise={period.penaltyPaise} />
        </TradeOnly>
      );
      return { title, color: 'warning', trailing };
    }
    const [color, text] =
      period.penaltyPaise === 0 ? ['success', 'Free'] : ['error', fullPenaltyText];
    return { title, color, trailing: <Outcome color={color} text={text} /> };
  });

  return <Timeline steps={steps} />;
}
