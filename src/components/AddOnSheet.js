import { useState } from 'react';

import ADD_ON_KINDS from '../constants/addOns';
import { getProduct } from '../products';
import { isSameScope, sumAddOnsPaise } from '../utils/addOns';
import { formatPaise } from '../utils/money';
import { getInitials, joinParts, truncateText } from '../utils/text';
import Button from './Button';
import Chip from './Chip';
import ChipRow from './ChipRow';
import ChoiceRow from './ChoiceRow';
import ListCard from './ListCard';
import Price from './Price';
import Sheet from './Sheet';

// A longer name would push the next traveller out of sight.
const MAX_CHIP_NAME_LENGTH = 18;

/** Groups the add-ons of `kind` by the part and segment that they are for. */
function listScopes(sources, kind) {
  const scopes = [];
  sources.forEach((source, itemIndex) => {
    for (const addOn of source.addOns.filter(candidate => candidate.kind === kind)) {
      const key = { itemIndex, kind, partIndex: addOn.partIndex, segmentIndex: addOn.segmentIndex };
      const scope = scopes.find(other => isSameScope(other, key));
      if (scope) {
        scope.addOns.push(addOn);
      } else {
        scopes.push({ ...key, source, addOns: [addOn] });
      }
    }
  });
  return scopes;
}

function getScopeLabel({ source, partIndex, segmentIndex }) {
  return partIndex === null
    ? source.title
    : getProduct(source.product).getPartLabel(source.details, partIndex, segmentIndex);
}

function AddOnList({ addOns, selectedCode, onSelect }) {
  return (
    <ListCard role="radiogroup">
      <ChoiceRow title="None" isSelected={!selectedCode} onPress={() => onSelect(null)} />
      {addOns.map(({ code, label, pricePaise }) => (
        <ChoiceRow
          key={code}
          title={label}
          trailing={<Price paise={pricePaise} />}
          isSelected={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      ))}
    </ListCard>
  );
}

/**
 * Picks add-ons of one `kind` for each traveller and segment.
 * @param {Array<{product, title, details, addOns, seatMaps}>} props.sources Quotes, by item index.
 * @param {Array<{index: number, name: string}>} props.travellers Those who may take this kind.
 * @param {object[]} props.selections Of every kind; see utils/addOns.js.
 */
export default function AddOnSheet({ kind, sources, travellers, selections, onChange, onClose }) {
  const [scopeIndex, setScopeIndex] = useState(0);
  const [travellerIndex, setTravellerIndex] = useState(travellers[0].index);
  const scopes = listScopes(sources, kind);
  const scope = scopes[scopeIndex];
  const scopeSelections = selections.filter(selection => isSameScope(selection, scope));
  const findSelection = index =>
    scopeSelections.find(selection => selection.travellerIndex === index);
  const travellerName = travellers.find(({ index }) => index === travellerIndex).name;
  const totalPaise = sumAddOnsPaise(selections.filter(selection => selection.kind === kind));

  function selectAddOn(code) {
    const isReplaced = selection =>
      isSameScope(selection, scope) &&
      (selection.travellerIndex === travellerIndex || (kind === 'seat' && selection.code === code));
    const addOn = scope.addOns.find(candidate => candidate.code === code);
    const added = addOn ? [{ ...addOn, itemIndex: scope.itemIndex, travellerIndex }] : [];
    onChange([...selections.filter(selection => !isReplaced(selection)), ...added]);

    const nextTraveller = travellers.find(
      ({ index }) => index > travellerIndex && !findSelection(index),
    );
    if (addOn && nextTraveller) {
      setTravellerIndex(nextTraveller.index);
    }
  }

  function selectScope(index) {
    setScopeIndex(index);
    setTravellerIndex(travellers[0].index);
  }

  const { SeatPicker } = getProduct(scope.source.product);
  const seatMap =
    kind === 'seat' &&
    scope.source.seatMaps.find(
      map => map.partIndex === scope.partIndex && map.segmentIndex === scope.segmentIndex,
    );
  const pickerProps = {
    addOns: scope.addOns,
    selectedCode: findSelection(travellerIndex)?.code,
    onSelect: selectAddOn,
  };
  const initialsByCode = Object.fromEntries(
    travellers
      .filter(({ index }) => findSelection(index))
      .map(({ index, name }) => [findSelection(index).code, getInitials(name)]),
  );

  const controls = (
    <>
      {scopes.length > 1 && (
        <ChipRow>
          {scopes.map((other, index) => (
            <Chip
              key={index}
              role="radio"
              title={getScopeLabel(other)}
              isSelected={index === scopeIndex}
              onPress={() => selectScope(index)}
            />
          ))}
        </ChipRow>
      )}
      {travellers.length > 1 && (
        <ChipRow>
          {travellers.map(({ index, name }) => (
            <Chip
              key={index}
              role="radio"
              icon={findSelection(index) ? 'check' : 'account-outline'}
              title={truncateText(name, MAX_CHIP_NAME_LENGTH)}
              label={name}
              isSelected={index === travellerIndex}
              onPress={() => setTravellerIndex(index)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <Sheet
      title={ADD_ON_KINDS[kind].sheetTitle}
      subtitle={joinParts(getScopeLabel(scope), `for ${travellerName}`)}
      controls={(scopes.length > 1 || travellers.length > 1) && controls}
      footer={
        <Button
          title={totalPaise > 0 ? `Done · ${formatPaise(totalPaise)}` : 'Done'}
          label="Done"
          isFlexible
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      {seatMap && SeatPicker ? (
        <SeatPicker seatMap={seatMap} initialsByCode={initialsByCode} {...pickerProps} />
      ) : (
        <AddOnList {...pickerProps} />
      )}
    </Sheet>
  );
}
