import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ADD_ON_KINDS from '../constants/addOns';
import spacing from '../constants/spacing';
import { sumAddOnsPaise } from '../utils/addOns';
import { formatPaise } from '../utils/money';
import AddOnSheet from './AddOnSheet';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function summarizeSelections(selections) {
  if (selections.length === 0) {
    return 'Add';
  }
  const isOneSeat = selections.length === 1 && selections[0].kind === 'seat';
  return `${isOneSeat ? selections[0].label : selections.length} · ${formatPaise(sumAddOnsPaise(selections))}`;
}

/** With `isAlone` it fills the card as a row. */
function AddOnTile({ kind, selections, isAlone, onPress }) {
  const { label, icon } = ADD_ON_KINDS[kind];
  const summary = summarizeSelections(selections);

  return (
    <Touchable
      label={`${label}, ${summary}`}
      onPress={onPress}
      style={[styles.tile, isAlone && styles.row]}
    >
      <Icon name={icon} size={24} color="accentText" />
      <Text variant="strong" isFlexible={isAlone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Text
        variant={isAlone ? 'strong' : 'captionStrong'}
        align="center"
        color={selections.length > 0 ? 'success' : 'accentText'}
      >
        {summary}
      </Text>
    </Touchable>
  );
}

/** A tile for each kind of add-on that `sources` offer. Props are <AddOnSheet>'s; travellers have a `type`. */
export default function AddOnTiles({ sources, travellers, selections, onChange }) {
  const [openKind, setOpenKind] = useState(null);
  const kinds = Object.keys(ADD_ON_KINDS).filter(kind =>
    sources.some(source => source.addOns.some(addOn => addOn.kind === kind)),
  );
  if (kinds.length === 0) {
    return null;
  }

  return (
    <Card isFlush style={styles.tiles}>
      {kinds.map(kind => (
        <AddOnTile
          key={kind}
          kind={kind}
          selections={selections.filter(selection => selection.kind === kind)}
          isAlone={kinds.length === 1}
          onPress={() => setOpenKind(kind)}
        />
      ))}
      {openKind && (
        <AddOnSheet
          kind={openKind}
          sources={sources}
          travellers={travellers.filter(
            ({ type }) => type !== 'infant' || openKind === 'insurance',
          )}
          selections={selections}
          onChange={onChange}
          onClose={() => setOpenKind(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
});
