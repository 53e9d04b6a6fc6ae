import HeaderStrip from '../../../components/HeaderStrip';
import { formatDate, formatLocalTime } from '../../../utils/dates';
import { formatPaise } from '../../../utils/money';
import { joinParts } from '../../../utils/text';

function formatChoice(offer) {
  const { departure } = offer.details.journeys[0].segments[0];
  return joinParts(formatLocalTime(departure.time), formatPaise(offer.sellPaise));
}

/** One tile for each leg, with the flight that is chosen for it. */
export default function LegTabs({ legs, selection, legIndex, onSelect }) {
  const tiles = legs.map((leg, index) => ({
    caption: `${leg.origin} to ${leg.destination} · ${formatDate(leg.date, 'D MMM')}`,
    value: selection[index] ? formatChoice(selection[index]) : 'Choose flight',
    isHighlighted: Boolean(selection[index]),
  }));

  return (
    <HeaderStrip
      label="Flight to choose"
      tiles={tiles}
      selectedIndex={legIndex}
      minTileWidth={140}
      onSelect={onSelect}
    />
  );
}
