import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import PRODUCTS from '../../constants/products';
import spacing from '../../constants/spacing';
import { describeItem } from './itemProducts';

/** The row of a draft item or a quote. `trailing` stands beside its title, and `children` go below. */
export default function ItemSummary({ item, trailing, onPress, children }) {
  const { title, caption } = describeItem(item);

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile icon={PRODUCTS[item.product].icon} />
      <Column isFlexible style={styles.texts}>
        <Row gap="none" isWrapping style={styles.heading}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </Row>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        {children}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { gap: 2 },
  heading: { columnGap: spacing.sm, alignItems: 'flex-start' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
