import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import colors from '../../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../../constants/spacing';
import { formatPaise } from '../../utils/money';
import { formatWholeRupees } from '../../utils/offers';
import { capitalize, joinParts } from '../../utils/text';

const ROW_HEIGHT = MIN_TOUCH_SIZE + 2;
const AISLE_WEIGHT = 0.3;

const SEAT_STATES = {
  available: {
    label: 'Available',
    border: colors.success,
    fill: colors.surface,
    key: colors.success,
  },
  women: {
    label: 'Women only',
    border: colors.womenOnly,
    fill: colors.surface,
    key: colors.womenOnly,
  },
  selected: {
    label: 'Selected',
    border: colors.primary,
    fill: colors.primary,
    key: colors.primary,
  },
  sold: { label: 'Sold', border: colors.disabled, fill: colors.disabled, key: colors.disabled },
};

/** The left edge of each column, and the right edge of the last, in percent. An empty column is narrow. */
function listColumnEdges(seats) {
  const columnCount = Math.max(...seats.map(seat => seat.column + seat.width));
  const weights = Array.from({ length: columnCount }, (_, column) =>
    seats.some(seat => seat.column <= column && column < seat.column + seat.width)
      ? 1
      : AISLE_WEIGHT,
  );
  const sumWeights = count => weights.slice(0, count).reduce((sum, weight) => sum + weight, 0);
  return Array.from(
    { length: columnCount + 1 },
    (_, column) => (100 * sumWeights(column)) / sumWeights(columnCount),
  );
}

function getSeatState(seat, isSelected) {
  if (!seat.isAvailable) {
    return 'sold';
  }
  if (isSelected) {
    return 'selected';
  }
  return seat.isWomenOnly ? 'women' : 'available';
}

function Seat({ seat, columnEdges, sellPaise, isSelected, onToggle }) {
  const { border, fill } = SEAT_STATES[getSeatState(seat, isSelected)];
  const isBerth = seat.length > 1 || seat.width > 1;
  const left = columnEdges[seat.column];
  const frame = {
    left: `${left}%`,
    width: `${columnEdges[seat.column + seat.width] - left}%`,
    top: seat.row * ROW_HEIGHT,
    height: seat.length * ROW_HEIGHT,
  };
  const label = joinParts(
    `${isBerth ? 'Berth' : 'Seat'} ${seat.number}`,
    seat.isAvailable ? formatPaise(sellPaise) : 'sold',
    seat.isAvailable && seat.isWomenOnly && 'women only',
  );

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      isDisabled={!seat.isAvailable}
      onPress={() => onToggle(seat)}
      style={[styles.cell, frame]}
    >
      <View style={[styles.seat, { borderColor: border, backgroundColor: fill }]}>
        <Text
          color={isSelected ? 'accent' : seat.isAvailable ? 'text' : 'textMuted'}
          variant="captionStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.price}
        >
          {isSelected ? seat.number : seat.isAvailable ? formatWholeRupees(sellPaise) : 'Sold'}
        </Text>
        {seat.isAvailable && seat.isWomenOnly && (
          <Icon name="gender-female" size={14} color={isSelected ? 'accent' : 'womenOnly'} />
        )}
        <View style={[styles.cushion, !isBerth && styles.backrest]} />
      </View>
    </Touchable>
  );
}

function Deck({ name, seats, isNamed, selectedNumbers, getSellPaise, onToggle }) {
  const columnEdges = listColumnEdges(seats);
  const rowCount = Math.max(...seats.map(seat => seat.row + seat.length));

  return (
    <Card role="group" aria-label={`${capitalize(name)} deck`} gap="xs" style={styles.deck}>
      <Row justify="space-between" style={styles.deckHeading}>
        <Text variant="strong">{isNamed ? capitalize(name) : 'Front'}</Text>
        {name === 'lower' && <Icon name="steering" color="textMuted" />}
      </Row>
      <View style={{ height: rowCount * ROW_HEIGHT }}>
        {seats.map(seat => (
          <Seat
            key={seat.number}
            seat={seat}
            columnEdges={columnEdges}
            sellPaise={getSellPaise(seat)}
            isSelected={selectedNumbers.includes(seat.number)}
            onToggle={onToggle}
          />
        ))}
      </View>
    </Card>
  );
}

/** Draws any coach from its seats' deck, row, column, length and width. */
export default function CoachLayout({ layout, ...deckProps }) {
  const deckNames = ['lower', 'upper'].filter(name => layout.some(seat => seat.deck === name));

  return (
    <>
      <Row justify="space-between" isWrapping>
        {Object.values(SEAT_STATES).map(({ label, key }) => (
          <Row key={label} gap="xs">
            <View style={[styles.legendKey, { backgroundColor: key }]} />
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
      <Row align="stretch" justify="center">
        {deckNames.map(name => (
          <Deck
            key={name}
            name={name}
            seats={layout.filter(seat => seat.deck === name)}
            isNamed={deckNames.length > 1}
            {...deckProps}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, maxWidth: 290, padding: 6 },
  deckHeading: { minHeight: 32, paddingHorizontal: spacing.xs },
  cell: { position: 'absolute', paddingHorizontal: 2, paddingVertical: 3 },
  seat: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderRadius: spacing.sm,
  },
  price: { fontSize: 11, lineHeight: 14 },
  cushion: {
    position: 'absolute',
    bottom: 5,
    width: '55%',
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.textMutedInverse,
  },
  backrest: { bottom: 2, width: '80%', height: 3 },
  legendKey: { width: 12, height: 12, borderRadius: spacing.xs },
});
