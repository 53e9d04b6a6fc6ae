import { useState } from 'react';

import ChoiceRow from '../../components/ChoiceRow';
import { toggleValue } from '../../components/FilterSheet';
import ListCard from '../../components/ListCard';
import SegmentedControl from '../../components/SegmentedControl';
import { getProduct } from '../../products';
import { listActiveTravellers, listPartIndexes } from '../../utils/bookings';
import { formatParty, formatTitledName, joinParts } from '../../utils/text';
import ChangeQuoteSheet from './ChangeQuoteSheet';

const SCOPES = [
  { value: 'whole', label: 'Whole booking' },
  { value: 'part', label: 'Part of it' },
];

/** The lists, by request field, from which a partial cancellation picks. One choice makes no list. */
function listChoices(booking) {
  const { getPartLabel } = getProduct(booking.product);
  const isPricedPerTraveller = booking.priceLines.every(line => line.travellerIndex !== null);
  const travellers = isPricedPerTraveller ? listActiveTravellers(booking) : [];
  const choices = {
    travellerIndexes: travellers.map(traveller => ({
      index: traveller.index,
      title: formatTitledName(traveller),
      subtitle: traveller.label,
    })),
    partIndexes: listPartIndexes(booking).map(index => ({
      index,
      title: getPartLabel(booking.details, index),
    })),
  };
  const isAllowed = booking.terms.allowedChanges.includes('partial_cancel');
  return Object.entries(choices).filter(([, options]) => isAllowed && options.length > 1);
}

export default function CancelSheet({ booking, onClose }) {
  const [scope, setScope] = useState('whole');
  const [selection, setSelection] = useState({});
  const choices = listChoices(booking);
  const isWhole = scope === 'whole';
  const isSelectionComplete = choices.every(([field]) => selection[field]?.length > 0);
  const partRequest = isSelectionComplete ? { kind: 'cancel', ...selection } : null;

  return (
    <ChangeQuoteSheet
      booking={booking}
      request={isWhole ? { kind: 'cancel' } : partRequest}
      title={isWhole ? 'Cancel this booking?' : 'Cancel part of it?'}
      subtitle={joinParts(booking.title, formatParty(booking.travellers))}
      hint={`Tick what to cancel${choices.length > 1 ? ' in both lists' : ''} to see the refund.`}
      confirmTitle={isWhole ? 'Cancel booking' : 'Cancel selected'}
      dismissTitle="Keep booking"
      controls={
        choices.length > 0 && (
          <SegmentedControl
            label="What to cancel"
            options={SCOPES}
            value={scope}
            onChange={setScope}
          />
        )
      }
      onSubmitted={onClose}
      onClose={onClose}
    >
      {!isWhole &&
        choices.map(([field, options]) => (
          <ListCard key={field}>
            {options.map(({ index, ...option }) => (
              <ChoiceRow
                key={index}
                role="checkbox"
                {...option}
                isSelected={selection[field]?.includes(index) ?? false}
                onPress={() =>
                  setSelection({ ...selection, [field]: toggleValue(selection[field], index) })
                }
              />
            ))}
          </ListCard>
        ))}
    </ChangeQuoteSheet>
  );
}
