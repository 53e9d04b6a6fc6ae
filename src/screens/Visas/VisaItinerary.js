import Column from '../../components/Column';
import DetailRow from '../../components/DetailRow';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { formatFullDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { formatDelivery, formatStay } from './labels';

export default function VisaItinerary({ details, action }) {
  return (
    <>
      <Row gap="md">
        <IconTile icon="passport" />
        <Column isFlexible>
          <Text variant="heading">{details.countryName}</Text>
          <Text variant="caption" color="textMuted">
            {joinParts(details.name, formatStay(details))}
          </Text>
        </Column>
        {action}
      </Row>
      <Column gap="xs">
        <DetailRow label="Travel date" value={formatFullDate(details.travelDate)} />
        <DetailRow label="Delivery" value={formatDelivery(details)} />
      </Column>
    </>
  );
}
