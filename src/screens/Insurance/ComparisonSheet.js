import { ScrollView, StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import spacing from '../../constants/spacing';
import { formatPaise } from '../../utils/money';
import { listCoverFacts } from './facts';

function TableRow({ label, cells, isStrong }) {
  return (
    <Row gap="none" style={[styles.row, isStrong && styles.strongRow]}>
      <Text variant="caption" color="textMuted" style={styles.cell}>
        {label}
      </Text>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={isStrong ? 'strong' : 'captionStrong'}
          color={cell ? 'text' : 'textMuted'}
          style={styles.cell}
        >
          {cell ?? 'Not covered'}
        </Text>
      ))}
    </Row>
  );
}

/** Every plan's covers side by side. */
export default function ComparisonSheet({ offers, onClose }) {
  const coversByPlan = offers.map(offer => Object.fromEntries(listCoverFacts(offer.details)));
  const coverNames = [...new Set(coversByPlan.flatMap(Object.keys))];

  return (
    <Sheet
      title="Compare plans"
      subtitle="Limits for each traveller. Scroll sideways for more."
      onClose={onClose}
    >
      <Card isFlush>
        <ScrollView horizontal contentContainerStyle={styles.table}>
          <TableRow label="Plan" cells={offers.map(offer => offer.details.planName)} isStrong />
          {coverNames.map(name => (
            <TableRow key={name} label={name} cells={coversByPlan.map(covers => covers[name])} />
          ))}
          <TableRow
            label="Price"
            cells={offers.map(offer => formatPaise(offer.sellPaise))}
            isStrong
          />
        </ScrollView>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'column' },
  row: { minHeight: 48, borderBottomWidth: 1, borderBottomColor: colors.border },
  strongRow: { backgroundColor: colors.accentTint },
  cell: { width: 100, paddingLeft: spacing.md },
});
