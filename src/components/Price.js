import { useIsTradePriceHidden } from '../store/preferences';
import { formatPaise } from '../utils/money';
import Text from './Text';

const MASK = '₹••••';
const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };
// A large amount shrinks to fit, since breaking it would read as two numbers.
const LARGE_VARIANTS = ['title', 'display'];
const FITTED_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** Returns a formatter of net, commission, markup or balance, which masks them in customer view. */
export function useTradePriceFormatter() {
  return useIsTradePriceHidden() ? () => MASK : formatPaise;
}

/** Renders `fallback` in customer view. For content whose label alone would tell too much. */
export function TradeOnly({ fallback = null, children }) {
  return useIsTradePriceHidden() ? fallback : children;
}

/** An amount. Set `isTrade` on any that the agency's customer must not see. */
export default function Price({ paise, isTrade, isSigned, variant = 'strong', style, ...props }) {
  const formatTradePrice = useTradePriceFormatter();
  const format = isTrade ? formatTradePrice : formatPaise;
  const sign = paise < 0 ? '− ' : '+ ';

  return (
    <Text
      variant={variant}
      style={[TABULAR_FIGURES, style]}
      {...(LARGE_VARIANTS.includes(variant) && FITTED_LINE)}
      {...props}
    >
      {isSigned && paise !== 0 ? sign + format(Math.abs(paise)) : format(paise)}
    </Text>
  );
}
