import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Price from '../../components/Price';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import spacing from '../../constants/spacing';

/** An option of a proposal, with every line that the customer will read. */
export default function OptionRow({ option, isSelected, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={22}
        color={isSelected ? 'text' : 'textMuted'}
      />
      <Column isFlexible style={styles.texts}>
        <Row gap="none" align="flex-start" isWrapping style={styles.heading}>
          <Text variant="strong" style={styles.title}>
            {option.title}
          </Text>
          <Price paise={option.sellPaise} />
        </Row>
        {option.lines.map(line => (
          <Text key={line} variant="caption" color="textMuted">
            {line}
          </Text>
        ))}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { gap: 2 },
  heading: { columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
