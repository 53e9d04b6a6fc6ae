import Card from '../../components/Card';
import Divider from '../../components/Divider';
import OfferPrice from '../../components/OfferPrice';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatDate } from '../../utils/dates';
import { formatDocuments, formatStay, SPEEDS } from './labels';

/** `offers` are one visa type's, cheapest first. */
export default function VisaTypeCard({ offers, onPress }) {
  const [{ details }] = offers;

  return (
    <Touchable onPress={() => onPress()}>
      <Card>
        <OfferPrice
          offer={offers[0]}
          title={<Text variant="heading">{details.name}</Text>}
          detail={
            <Text variant="caption" color="textMuted">
              {formatStay(details)}
            </Text>
          }
        />
        <Row gap="xs" isWrapping>
          {offers.map(({ id, details: { speed, expectedDate } }) => (
            <Pill
              key={id}
              icon={SPEEDS[speed].icon}
              title={`${SPEEDS[speed].label} by ${formatDate(expectedDate, 'D MMM')}`}
              tone={speed === 'express' ? 'success' : 'accent'}
            />
          ))}
        </Row>
        <Divider isDashed />
        <Text variant="caption" color="textMuted">
          Needs: {formatDocuments(details)}
        </Text>
      </Card>
    </Touchable>
  );
}
