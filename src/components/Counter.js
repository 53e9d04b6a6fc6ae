import { StyleSheet } from 'react-native';

import IconButton from './IconButton';
import ListRow from './ListRow';
import Row from './Row';
import Text from './Text';

/** A row that steps a count between `min` and `max`. */
export default function Counter({ title, subtitle, value, min = 0, max, onChange }) {
  const stepper = (
    <Row gap="xs">
      <IconButton
        icon="minus"
        variant="soft"
        label={`Decrease ${title}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="soft"
        label={`Increase ${title}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );

  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});
