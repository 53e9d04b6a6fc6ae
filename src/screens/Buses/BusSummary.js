import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TripLine from '../../components/TripLine';

/** A bus's operator, coach and times: those of the chosen stops, once there are any. */
export default function BusSummary({ details, trailing }) {
  return (
    <Column gap="sm">
      <Row>
        <IconTile icon="bus" size={36} />
        <Column isFlexible>
          <Text variant="strong">{details.operatorName}</Text>
          <Text variant="caption" color="textMuted">
            {details.coachName}
          </Text>
        </Column>
        {trailing}
      </Row>
      <TripLine
        start={{
          time: details.boardingPoint?.time ?? details.departsAt,
          label: details.originName,
        }}
        end={{ time: details.dropPoint?.time ?? details.arrivesAt, label: details.destinationName }}
      />
    </Column>
  );
}
