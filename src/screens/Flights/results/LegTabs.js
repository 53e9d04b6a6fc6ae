import { ScrollView, StyleSheet } from 'react-native';

import spacing from '../../../constants/spacing';
import { formatDate, formatLocalTime } from '../../../utils/dates';
import { formatPaise } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import HeaderTile from './HeaderTile';

function formatChoice(offer) {
  const { departure } = offer.details.journeys[0].segments[0];
  return joinParts(formatLocalTime(departure.time), formatPaise(offer.sellPaise));
}

/** One tile for each leg, with the flight that is chosen for it. */
export default function LegTabs({ legs, selection, legIndex, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Flight to choose"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {legs.map((leg, index) => (
        <HeaderTile
          key={index}
          caption={`${leg.origin} to ${leg.destination} · ${formatDate(leg.date, 'D MMM')}`}
          value={selection[index] ? formatChoice(selection[index]) : 'Choose flight'}
          valueColor={selection[index] ? 'successInverse' : 'textInverse'}
          isSelected={index === legIndex}
          onPress={() => onSelect(index)}
          style={styles.tile}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { flexGrow: 1, minWidth: 144 },
});
