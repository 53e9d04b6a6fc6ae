import { StyleSheet, View } from 'react-native';

import spacing from '../constants/spacing';
import Column from './Column';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

function Line({ text, trailing, ...textProps }) {
  return (
    <Row justify="flex-end" isWrapping style={styles.line}>
      <Text numberOfLines={2} style={styles.text} {...textProps}>
        {text}
      </Text>
      {trailing}
    </Row>
  );
}

/**
 * A list row with the node `amount` beside its title and `status` beside its subtitle. Unlike in a
 * <ListRow>, a wide amount narrows only its own line, and moves below the text if it must.
 */
export default function AmountRow({ icon, title, subtitle, amount, status, onPress }) {
  const content = (
    <>
      <IconTile icon={icon} />
      <Column isFlexible style={styles.lines}>
        <Line text={title} variant="strong" trailing={amount || status} />
        <Line text={subtitle} variant="caption" color="textMuted" trailing={amount && status} />
      </Column>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { gap: 2 },
  line: { rowGap: 0 },
  text: { flexGrow: 1, flexBasis: 132 },
});
