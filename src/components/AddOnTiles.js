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
    <Card style={styles.tiles}>
      {kinds.map(kind => {
        const { label, icon } = ADD_ON_KINDS[kind];
        const kindSelections = selections.filter(selection => selection.kind === kind);
        const summary = summarizeSelections(kindSelections);
        return (
          <Touchable
            key={kind}
            label={`${label}, ${summary}`}
            onPress={() => setOpenKind(kind)}
            style={styles.tile}
          >
            <Icon name={icon} size={24} color="accentText" />
            <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
            <Text
              variant="captionStrong"
              align="center"
              color={kindSelections.length > 0 ? 'success' : 'accentText'}
            >
              {summary}
            </Text>
          </Touchable>
        );
      })}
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
  tiles: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
});
