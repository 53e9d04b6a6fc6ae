import { StyleSheet } from 'react-native';

import spacing from '../constants/spacing';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** Up to four columns, or three where that fills the rows better. */
function getColumnCount(actionCount) {
  return [5, 6, 9].includes(actionCount) ? 3 : Math.min(4, actionCount);
}

/** Keeps “check-in” on one line, with a word joiner after its hyphen. */
const joinHyphenatedWords = title => title.replace('-', '-\u2060');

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
            // Five columns have no room for larger text.
            maxFontSizeMultiplier={columnCount > 4 ? 1 : 1.3}
          >
            {joinHyphenatedWords(title)}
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
    paddingHorizontal: 2,
    paddingVertical: 14,
  },
  action: { alignItems: 'center', gap: 6 },
});
