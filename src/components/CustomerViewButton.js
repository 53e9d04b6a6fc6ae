import { useIsTradePriceHidden, usePreferencesStore } from '../store/preferences';
import IconButton from './IconButton';

/** The eye that hides net, commission, markup and balance on every screen. */
export default function CustomerViewButton({ variant = 'onPrimary', ...props }) {
  const isHidden = useIsTradePriceHidden();
  const toggleTradePrices = usePreferencesStore(state => state.toggleTradePrices);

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
