import Row from './Row';
import Text from './Text';

/** A label and its text value. */
export default function DetailRow({ label, value }) {
  return (
    <Row align="flex-start" gap="lg">
      <Text color="textMuted">{label}</Text>
      <Text variant="label" align="right" isFlexible selectable>
        {value}
      </Text>
    </Row>
  );
}
