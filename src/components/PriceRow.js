import { StyleSheet } from 'react-native';

import LinkButton from './LinkButton';
import Price from './Price';
import Row from './Row';
import Text from './Text';

const VARIANTS = {
  line: { label: 'body', labelColor: 'textMuted', price: 'strong' },
  subtotal: { label: 'strong', labelColor: 'text', price: 'strong' },
  total: { label: 'strong', labelColor: 'text', price: 'title' },
};

/** A label and its amount. Other props go to <Price>. */
export default function PriceRow({ label, variant = 'line', action, ...priceProps }) {
  const variants = VARIANTS[variant];

  return (
    <Row role="group" aria-label={label} justify="flex-end" isWrapping style={styles.row}>
      <Row style={styles.heading}>
        <Text variant={variants.label} color={variants.labelColor} style={styles.label}>
          {label}
        </Text>
        {action && <LinkButton {...action} />}
      </Row>
      <Price variant={variants.price} {...priceProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  // An amount that would leave the label less than this moves below it.
  heading: { flexGrow: 1, flexBasis: 112 },
  label: { flexShrink: 1 },
});
