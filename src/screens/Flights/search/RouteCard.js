import Divider from '../../../components/Divider';
import FormCard from '../../../components/FormCard';
import Row from '../../../components/Row';
import DateField from '../../../components/DateField';
import RouteFields from './RouteFields';
import TravellersField from './TravellersField';

/** The form of a one-way or return trip. */
export default function RouteCard({ form }) {
  const [outbound, inbound] = form.criteria.legs;

  return (
    <FormCard title="Route" icon="map-marker-path">
      <RouteFields form={form} legIndex={0} />
      <Divider />
      <Row align="flex-start">
        <DateField
          label="Departure"
          date={outbound.date}
          error={form.getLegErrors(0).date}
          isFlexible
          onChange={date => form.setDate(0, date)}
        />
        <DateField
          label="Return"
          placeholder="Add return"
          date={inbound?.date}
          previousDate={outbound.date}
          error={form.getLegErrors(1).date}
          align="right"
          isFlexible
          onChange={form.setReturnDate}
        />
      </Row>
      <Divider />
      <TravellersField form={form} />
    </FormCard>
  );
}
