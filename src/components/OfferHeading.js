import HeadingRow from './HeadingRow';
import IconTile from './IconTile';
import Text from './Text';

export default function OfferHeading({ icon, title, subtitle, trailing }) {
  return (
    <HeadingRow gap="md" leading={<IconTile icon={icon} size={44} />} trailing={trailing}>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="textMuted">
        {subtitle}
      </Text>
    </HeadingRow>
  );
}
