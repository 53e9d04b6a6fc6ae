import { StyleSheet } from 'react-native';

import spacing from '../constants/spacing';
import { formatPaise } from '../utils/money';
import Column from './Column';
import Price, { TradeOnly } from './Price';
import Row from './Row';
import Text from './Text';

// A no-break space keeps each amount on the line of its name.
const formatNamedAmount = (name, paise) => `${name}\u00A0${formatPaise(paise)}`;

function TradePrices({ offer }) {
  return (
    <Text variant="caption" color="textMuted" align="right" style={styles.amount}>
      {formatNamedAmount('Net', offer.netPaise)}
      {offer.commissionPaise > 0 && (
        <>
          {' · '}
          <Text variant="captionStrong" color="success">
            {formatNamedAmount('Comm.', offer.commissionPaise)}
          </Text>
        </>
      )}
    </Text>
  );
}

/**
 * An offer's selling price beside the node `title`, over its net and commission beside the node
 * `detail`. An amount that does not fit moves to its own line.
 */
export default function OfferPrice({ offer, title, detail }) {
  return (
    <Column style={styles.rows}>
      <Row gap="none" isWrapping style={styles.row}>
        {title && <Column style={styles.title}>{title}</Column>}
        <Price paise={offer.sellPaise} variant="heading" style={styles.amount} />
      </Row>
      <Row gap="none" isWrapping style={styles.row}>
        {detail}
        <TradeOnly>
          <TradePrices offer={offer} />
        </TradeOnly>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 2 },
  row: { columnGap: spacing.sm, rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  amount: { flexShrink: 1, marginLeft: 'auto' },
});
