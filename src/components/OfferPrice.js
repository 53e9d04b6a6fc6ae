import Column from './Column';
import Price, { TradeOnly } from './Price';
import Text from './Text';

/** An offer's selling price, over its net and commission. */
export default function OfferPrice({ offer }) {
  return (
    <Column align="flex-end">
      <Price paise={offer.sellPaise} variant="heading" />
      <TradeOnly>
        <Text variant="caption" color="textMuted" align="right">
          Net <Price paise={offer.netPaise} variant="caption" color="textMuted" />
          {offer.commissionPaise > 0 && (
            <>
              {' · '}
              <Text variant="captionStrong" color="success">
                Comm.{' '}
                <Price paise={offer.commissionPaise} variant="captionStrong" color="success" />
              </Text>
            </>
          )}
        </Text>
      </TradeOnly>
    </Column>
  );
}
