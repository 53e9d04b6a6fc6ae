import Card from './Card';
import Icon from './Icon';
import PenaltyTimeline from './PenaltyTimeline';
import Row from './Row';
import Text from './Text';
import Timeline from './Timeline';

/** The `terms` of a quote or booking: cancellation and date-change charges, and other rules. */
export default function TermsCards({ terms, netPaise, cancellationSteps, formatInstant }) {
  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          Cancellation charge
        </Text>
        {cancellationSteps ? (
          <Timeline steps={cancellationSteps} />
        ) : (
          <PenaltyTimeline
            policy={terms.cancellationPolicy}
            netPaise={netPaise}
            formatInstant={formatInstant}
          />
        )}
      </Card>
      {terms.allowedChanges.includes('reissue') && (
        <Card>
          <Text role="heading" variant="heading">
            Date change charge
          </Text>
          <PenaltyTimeline
            policy={terms.reissuePolicy}
            netPaise={netPaise}
            fullPenaltyText="Not allowed"
            formatInstant={formatInstant}
          />
          <Text variant="caption" color="textMuted">
            Plus any difference in fare.
          </Text>
        </Card>
      )}
      {terms.rules.length > 0 && (
        <Card gap="sm">
          {terms.rules.map(rule => (
            <Row key={rule} align="flex-start">
              <Icon name="circle-small" color="accentText" />
              <Text color="textMuted" isFlexible>
                {rule}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
