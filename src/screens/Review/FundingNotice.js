import { useBalance } from '../../api/balance';
import Notice from '../../components/Notice';
import { TradeOnly } from '../../components/Price';
import { calculateFunding } from '../../utils/funding';
import { formatPaise } from '../../utils/money';

/** Warns before the hold that paying will need a top-up, or will use credit. */
export default function FundingNotice({ payablePaise }) {
  const wallet = useBalance().data;
  if (!wallet) {
    return null;
  }
  const { shortfallPaise, fromCreditPaise } = calculateFunding(wallet, payablePaise);

  return (
    <TradeOnly>
      {shortfallPaise > 0 && (
        <Notice icon="wallet-outline" title={`Top up ${formatPaise(shortfallPaise)}`}>
          to pay for this. You can do that in the next step.
        </Notice>
      )}
      {fromCreditPaise > 0 && (
        <Notice tone="info" icon="credit-card-clock-outline">
          This uses {formatPaise(fromCreditPaise)} of your credit limit.
        </Notice>
      )}
    </TradeOnly>
  );
}
