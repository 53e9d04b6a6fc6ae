import { ScrollView, StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import spacing from '../../constants/spacing';
import { formatPaise } from '../../utils/money';
import { listCoverFacts } from './facts';

const shortenCurrency = amountText => amountText?.replace('USD ', '$');

/** `label` goes above the cells, which leaves them the whole width of a phone. */
function TableRow({ label, cells, isStrong }) {
  return (
    <Column
      role="group"
      aria-label={label ?? 'Plan'}
      gap="xs"
      style={[styles.row, isStrong && styles.strongRow]}
    >
      {Boolean(label) && (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      <Row gap="xs" align="flex-start">
        {cells.map((cell, index) => (
          <Text
            key={index}
            variant={isStrong ? 'strong' : 'captionStrong'}
            color={cell ? 'text' : 'textMuted'}
            numberOfLines={isStrong ? 1 : undefined}
            adjustsFontSizeToFit={isStrong}
            style={styles.cell}
          >
            {cell ?? 'None'}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** Every plan's covers side by side. */
export default function ComparisonSheet({ offers, onClose }) {
  const coversByPlan = offers.map(offer => Object.fromEntries(listCoverFacts(offer.details)));
  const coverNames = [...new Set(coversByPlan.flatMap(Object.keys))];

  return (
    <Sheet title="Compare plans" subtitle="Cover limits for each traveller" onClose={onClose}>
      <Card isFlush>
        <ScrollView horizontal contentContainerStyle={styles.table}>
          <TableRow cells={offers.map(offer => offer.details.planName)} isStrong />
          {coverNames.map(name => (
            <TableRow
              key={name}
              label={name}
              cells={coversByPlan.map(covers => shortenCurrency(covers[name]))}
            />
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
  table: { flexGrow: 1, flexDirection: 'column' },
  row: { padding: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  strongRow: { backgroundColor: colors.accentTint },
  // Four plans fit across the narrowest phone, and more scroll sideways.
  cell: { flexGrow: 1, width: 72 },
});
