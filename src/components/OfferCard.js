import { describeCancellation } from '../utils/cancellation';
import Card from './Card';
import Column from './Column';
import Divider from './Divider';
import OfferHeading from './OfferHeading';
import OfferPrice from './OfferPrice';
import Text from './Text';
import Touchable from './Touchable';

/** An offer in a list: its heading, `children`, cancellation terms and price. Other props go to <OfferHeading>. */
export default function OfferCard({ offer, onPress, children, ...headingProps }) {
  const cancellation = describeCancellation(offer);

  return (
    <Touchable onPress={onPress}>
      <Card>
        <OfferHeading {...headingProps} />
        <Column gap="xs">{children}</Column>
        <Divider />
        <OfferPrice
          offer={offer}
          title={
            <Text variant="captionStrong" color={cancellation.color}>
              {cancellation.text}
            </Text>
          }
        />
      </Card>
    </Touchable>
  );
}
