import DateField from '../../components/DateField';
import Row from '../../components/Row';
import TimeField from '../../components/TimeField';

export default function PickupTimeFields({
  date,
  time,
  timeLabel = 'Pickup time',
  onChangeDate,
  onChangeTime,
}) {
  return (
    <Row>
      <DateField label="Date" date={date} isFlexible onChange={onChangeDate} />
      <TimeField label={timeLabel} time={time} align="right" isFlexible onChange={onChangeTime} />
    </Row>
  );
}
