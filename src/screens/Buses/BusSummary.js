import Column from '../../components/Column';
import HeadingRow from '../../components/HeadingRow';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import TripLine from '../../components/TripLine';

/** A bus's operator, coach and times: those of the chosen stops, once there are any. */
export default function BusSummary({ details, trailing }) {
  return (
    <Column gap="sm">
      <HeadingRow leading={<IconTile icon="bus" size={36} />} trailing={trailing}>
        <Text variant="strong">{details.operatorName}</Text>
        <Text variant="caption" color="textMuted">
          {details.coachName}
        </Text>
      </HeadingRow>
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
