import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import colors from '../../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../../constants/spacing';
import { formatPaise } from '../../utils/money';

const formatSeatPrice = seat => (seat.pricePaise === 0 ? 'Free' : formatPaise(seat.pricePaise));

function Seat({ label, seat, initials, isSelected, onSelect }) {
  if (!seat) {
    return (
      <View accessible role="img" aria-label={`Seat ${label}, taken`} style={styles.cell}>
        <View style={[styles.seat, styles.taken]}>
          <Icon name="close" size={16} color="textMuted" />
        </View>
      </View>
    );
  }
  const isCompanionSeat = Boolean(initials) && !isSelected;
  return (
    <Touchable
      role="checkbox"
      label={`Seat ${label}, ${isCompanionSeat ? `chosen for ${initials}` : formatSeatPrice(seat)}`}
      aria-checked={isSelected}
      isDisabled={isCompanionSeat}
      onPress={() => onSelect(isSelected ? null : seat.code)}
      style={styles.cell}
    >
      <View
        style={[
          styles.seat,
          seat.pricePaise === 0 ? styles.free : styles.paid,
          isCompanionSeat && styles.companion,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant="captionStrong"
          color={isSelected ? 'textInverse' : 'text'}
          maxFontSizeMultiplier={1}
          style={styles.price}
        >
          {initials || formatSeatPrice(seat)}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays out one cell per column, with `aisleText` in each aisle. */
function CabinRow({ columnGroups, aisleText, renderCell }) {
  return (
    <Row gap="none">
      {columnGroups.map((letters, index) => (
        <Fragment key={letters}>
          {index > 0 && (
            <Text variant="caption" color="textMuted" align="center" style={styles.aisle}>
              {aisleText}
            </Text>
          )}
          {[...letters].map(renderCell)}
        </Fragment>
      ))}
    </Row>
  );
}

/** @param {import('../../products').SeatPickerProps} props */
export default function SeatPicker({ seatMap, addOns, initialsByCode, selectedCode, onSelect }) {
  const { rows, columnGroups, exitRows } = seatMap;
  const seatsByLabel = new Map(addOns.map(seat => [seat.label, seat]));

  function renderSeat(row, letter) {
    const seat = seatsByLabel.get(`${row}${letter}`);
    return (
      <Seat
        key={letter}
        label={`${row}${letter}`}
        seat={seat}
        initials={initialsByCode[seat?.code]}
        isSelected={seat !== undefined && seat.code === selectedCode}
        onSelect={onSelect}
      />
    );
  }

  return (
    <Card isFlush style={styles.cabin}>
      <Text variant="overline" color="textMuted" align="center">
        Front
      </Text>
      {/* A wide-body cabin does not fit across a phone. */}
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <Column>
          <CabinRow
            columnGroups={columnGroups}
            renderCell={letter => (
              <Text key={letter} variant="strong" align="center" style={styles.letter}>
                {letter}
              </Text>
            )}
          />
          {rows.map(row => (
            <Fragment key={row}>
              {exitRows.includes(row) && (
                <Text variant="caption" color="warning" align="center" style={styles.exit}>
                  Exit row
                </Text>
              )}
              <CabinRow
                columnGroups={columnGroups}
                aisleText={row}
                renderCell={letter => renderSeat(row, letter)}
              />
            </Fragment>
          ))}
        </Column>
      </ScrollView>
    </Card>
  );
}

const CELL_WIDTH = 48;

const styles = StyleSheet.create({
  cabin: {
    paddingVertical: spacing.lg,
    gap: spacing.sm,
    borderTopLeftRadius: 2 * radius.hero,
    borderTopRightRadius: 2 * radius.hero,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
  letter: { width: CELL_WIDTH },
  aisle: { width: 28 },
  exit: { paddingTop: spacing.sm },
  cell: { width: CELL_WIDTH, height: MIN_TOUCH_SIZE, padding: 2 },
  seat: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  price: { fontSize: 11 },
  free: { backgroundColor: colors.successSurface, borderColor: colors.successSurface },
  paid: { backgroundColor: colors.accentTint, borderColor: colors.inputBorder },
  taken: { backgroundColor: colors.disabled, borderColor: colors.disabled, opacity: 0.5 },
  companion: { backgroundColor: colors.accent, borderColor: colors.accent },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
