import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import FormListCard from '../../../components/FormListCard';
import OptionSheet from '../../../components/OptionSheet';
import Row from '../../../components/Row';
import spacing from '../../../constants/spacing';
import { addToDate, formatDate, formatDateRange } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { createSlot, findItem, getFlightRoute, listItems } from '../draft';
import EmptySlot from './EmptySlot';
import ItemRow from './ItemRow';
import StaySheet from './StaySheet';
import TransferSheet from './TransferSheet';

const POSITION_ICONS = [
  'numeric-1-circle',
  'numeric-2-circle',
  'numeric-3-circle',
  'numeric-4-circle',
  'numeric-5-circle',
  'numeric-6-circle',
  'numeric-7-circle',
  'numeric-8-circle',
];

function listDayOptions({ checkIn, nights }) {
  return Array.from({ length: nights + 1 }, (_, dayOffset) => ({
    value: dayOffset,
    label: formatDate(addToDate(checkIn, dayOffset)),
    description: { 0: 'Arrival day', [nights]: 'Departure day' }[dayOffset],
  }));
}

/** One stay and its items. `onPick` takes the slot or item to pick an offer for. */
export default function DestinationCard({ draft, stay, index, sellPaiseByKey, onChange, onPick }) {
  const [openSheet, setOpenSheet] = useState(null);
  const { key, city } = stay;
  const route = getFlightRoute(draft, key);
  const nightsText = formatCount(stay.nights, 'night');
  const sheetProps = { draft, stay, index, onClose: () => setOpenSheet(null) };
  const canAddFlight =
    Boolean(city.airportCode) &&
    route.origin !== route.destination &&
    !findItem(draft, 'flight', key);

  return (
    <FormListCard
      title={city.name}
      icon={POSITION_ICONS[index]}
      action={{
        title: `${nightsText} · Edit`,
        label: `Edit ${city.name}, ${nightsText}`,
        onPress: () => setOpenSheet('stay'),
      }}
    >
      {!findItem(draft, 'hotel', key) && (
        <Column style={styles.slot}>
          <EmptySlot
            icon="bed-king-outline"
            title={`Choose a hotel for ${formatDateRange(stay.checkIn, stay.checkOut)}`}
            onPress={() => onPick(createSlot('hotel', key))}
          />
        </Column>
      )}
      {listItems(draft, key).map((item, itemIndex) => (
        <Fragment key={item.key}>
          {itemIndex > 0 && <Divider />}
          <ItemRow
            draft={draft}
            item={item}
            sellPaise={sellPaiseByKey[item.key]}
            onChange={onChange}
            onPick={onPick}
          />
        </Fragment>
      ))}
      <Row gap="none" isWrapping style={styles.chips}>
        {canAddFlight && (
          <Chip
            icon="plus"
            title="Flight"
            label="Add flight"
            onPress={() => onPick(createSlot('flight', key))}
          />
        )}
        <Chip
          icon="plus"
          title="Activity"
          label="Add activity"
          onPress={() => setOpenSheet('activity')}
        />
        {Boolean(city.airportCode) && (
          <Chip
            icon="plus"
            title="Transfer"
            label="Add transfer"
            onPress={() => setOpenSheet('transfer')}
          />
        )}
      </Row>
      {openSheet === 'stay' && <StaySheet {...sheetProps} onChange={onChange} />}
      {openSheet === 'transfer' && <TransferSheet {...sheetProps} onPick={onPick} />}
      {openSheet === 'activity' && (
        <OptionSheet
          title={`Which day in ${city.name}?`}
          options={listDayOptions(stay)}
          onChange={dayOffset => onPick(createSlot('activity', key, { dayOffset }))}
          onClose={sheetProps.onClose}
        />
      )}
    </FormListCard>
  );
}

const styles = StyleSheet.create({
  slot: { marginTop: spacing.sm },
  chips: { columnGap: spacing.sm, marginBottom: spacing.sm },
});
