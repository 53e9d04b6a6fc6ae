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
    <Row role="group" aria-label={label}>
      <Row isFlexible>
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
  label: { flexShrink: 1 },
});
