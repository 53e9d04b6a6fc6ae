import Timeline from '../../components/Timeline';
import { formatDate, formatLocalTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import BusSummary from './BusSummary';

function describeStop({ name, time, landmark }) {
  return {
    title: name,
    caption: joinParts(`${formatDate(time)}, ${formatLocalTime(time)}`, landmark),
  };
}

export default function BusItinerary({ details, action }) {
  return (
    <>
      <BusSummary details={details} trailing={action} />
      <Timeline steps={[details.boardingPoint, details.dropPoint].map(describeStop)} />
    </>
  );
}
