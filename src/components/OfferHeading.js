import Column from './Column';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

export default function OfferHeading({ icon, title, subtitle, trailing }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} size={44} />
      <Column isFlexible>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
