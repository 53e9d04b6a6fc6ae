import { useState } from 'react';

import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import Counter from '../../../components/Counter';
import ListCard from '../../../components/ListCard';
import SearchField from '../../../components/SearchField';
import SectionHeader from '../../../components/SectionHeader';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { joinParts } from '../../../utils/text';
import { MAX_SEAT_COUNT } from '../criteria';
import { CABIN_LABELS, CABIN_OPTIONS, formatTravellerCounts } from '../labels';

function TravellersSheet({ criteria, onChange, onClose }) {
  const { adultCount, childCount, infantCount, cabinClass } = criteria;

  return (
    <Sheet
      title="Travellers and cabin"
      footer={<Button title="Done" isFlexible onPress={onClose} />}
      onClose={onClose}
    >
      <ListCard>
        <Counter
          title="Adults"
          subtitle="12 and over"
          value={adultCount}
          min={1}
          max={MAX_SEAT_COUNT - childCount}
          onChange={count =>
            onChange({ adultCount: count, infantCount: Math.min(infantCount, count) })
          }
        />
        <Counter
          title="Children"
          subtitle="2 to 11"
          value={childCount}
          max={MAX_SEAT_COUNT - adultCount}
          onChange={count => onChange({ childCount: count })}
        />
        <Counter
          title="Infants"
          subtitle="Under 2, one per adult"
          value={infantCount}
          max={adultCount}
          onChange={count => onChange({ infantCount: count })}
        />
      </ListCard>
      <Text variant="caption" color="textMuted">
        Up to {MAX_SEAT_COUNT} adults and children. Ages count on the last travel date.
      </Text>
      <SectionHeader title="Cabin" />
      <ChipGroup
        label="Cabin"
        options={CABIN_OPTIONS}
        value={cabinClass}
        onChange={value => onChange({ cabinClass: value })}
      />
    </Sheet>
  );
}

export default function TravellersField({ form }) {
  const [isOpen, setIsOpen] = useState(false);
  const { criteria } = form;

  return (
    <>
      <SearchField
        label="Travellers and cabin"
        value={joinParts(formatTravellerCounts(criteria), CABIN_LABELS[criteria.cabinClass])}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TravellersSheet
          criteria={criteria}
          onChange={form.update}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
