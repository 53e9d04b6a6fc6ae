import { StyleSheet } from 'react-native';

import spacing from '../constants/spacing';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** Three columns, or four where that leaves no tile alone on the last row. */
function getColumnCount(actionCount) {
  return [4, 7, 8, 10].includes(actionCount) ? 4 : Math.min(3, actionCount);
}

/** A card of icon tiles. `actions` is `[{title, icon, onPress}]`. */
export default function ActionGrid({
  actions,
  columnCount = getColumnCount(actions.length),
  tileSize = 40,
}) {
  return (
    <Card style={styles.grid}>
      {actions.map(({ title, icon, onPress }) => (
        <Touchable
          key={title}
          label={title}
          onPress={() => onPress()}
          style={[styles.action, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <IconTile icon={icon} size={tileSize} />
          <Text
            variant="captionStrong"
            align="center"
            numberOfLines={title.includes(' ') ? 2 : 1}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
  action: { alignItems: 'center', gap: 6 },
});
