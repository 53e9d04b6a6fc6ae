import { useIsTradePriceHidden, useToggleTradePrices } from '../store/preferences';
import IconButton from './IconButton';

/** The eye that hides net, commission, markup and balance on every screen. */
export default function CustomerViewButton({ variant = 'onPrimary', ...props }) {
  const isHidden = useIsTradePriceHidden();
  const toggleTradePrices = useToggleTradePrices();

  return (
    <IconButton
      icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
      label={isHidden ? 'Turn off customer view' : 'Turn on customer view'}
      variant={variant}
      onPress={toggleTradePrices}
      {...props}
    />
  );
}
