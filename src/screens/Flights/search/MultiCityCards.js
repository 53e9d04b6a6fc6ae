import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import FormCard from '../../../components/FormCard';
import { MAX_LEG_COUNT } from '../criteria';
import DateField from '../../../components/DateField';
import RouteFields from './RouteFields';
import TravellersField from './TravellersField';

const MIN_LEG_COUNT = 2;

export default function MultiCityCards({ form }) {
  const { legs } = form.criteria;

  const createRemoveAction = legIndex => ({
    title: 'Remove',
    label: `Remove flight ${legIndex + 1}`,
    onPress: () => form.removeLeg(legIndex),
  });

  return (
    <>
      {legs.map((leg, legIndex) => (
        <FormCard
          key={legIndex}
          title={`Flight ${legIndex + 1}`}
          icon="airplane-takeoff"
          action={legs.length > MIN_LEG_COUNT ? createRemoveAction(legIndex) : undefined}
        >
          <RouteFields form={form} legIndex={legIndex} />
          <Divider />
          <DateField
            label="Departure"
            date={leg.date}
            previousDate={legs[legIndex - 1]?.date}
            error={form.getLegErrors(legIndex).date}
            hasChevron
            onChange={date => form.setDate(legIndex, date)}
          />
        </FormCard>
      ))}
      {legs.length < MAX_LEG_COUNT && (
        <Button title="Add a flight" icon="plus" variant="secondary" onPress={form.addLeg} />
      )}
      <Card>
        <TravellersField form={form} />
      </Card>
    </>
  );
}
