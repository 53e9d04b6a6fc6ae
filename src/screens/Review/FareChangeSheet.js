import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import Divider from '../../components/Divider';
import PriceRow from '../../components/PriceRow';
import Text from '../../components/Text';
import { useIsTradePriceHidden } from '../../store/preferences';
import { formatPaise } from '../../utils/money';

/** Compares the nets of two quotes or, in customer view, the totals that the customer pays. */
export default function FareChangeSheet({
  previousQuote,
  quote,
  previousTotalPaise,
  totalPaise,
  onAccept,
  onSearchAgain,
  onClose,
}) {
  const isTradePriceHidden = useIsTradePriceHidden();
  const [name, previousPaise, paise] = isTradePriceHidden
    ? ['Total', previousTotalPaise, totalPaise]
    : ['Net', previousQuote.netPaise, quote.netPaise];
  const hasRisen = paise > previousPaise;

  return (
    <ConfirmSheet
      title={hasRisen ? 'The price has gone up' : 'The price has dropped'}
      subtitle={quote.title}
      confirmTitle="Accept and book"
      cancelTitle="See other options"
      onConfirm={onAccept}
      onCancel={onSearchAgain}
      onClose={onClose}
    >
      <Card gap="sm">
        <PriceRow label={`${name} when you searched`} paise={previousPaise} />
        <PriceRow label={`${name} now`} paise={paise} />
        <Divider isDashed />
        <PriceRow
          label="Difference"
          variant="total"
          paise={paise - previousPaise}
          isSigned
          color={hasRisen ? 'error' : 'success'}
        />
      </Card>
      {!isTradePriceHidden && (
        <Text color="textMuted" align="center">
          Your customer now pays {formatPaise(totalPaise)}.
        </Text>
      )}
    </ConfirmSheet>
  );
}
