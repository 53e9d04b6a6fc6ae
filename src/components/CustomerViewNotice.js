import { useToggleTradePrices } from '../store/preferences';
import Notice from './Notice';

/** Stands in for content that customer view hides, and offers to turn customer view off. */
export default function CustomerViewNotice({ children }) {
  const toggleTradePrices = useToggleTradePrices();

  return (
    <Notice
      tone="info"
      icon="eye-off-outline"
      title="Customer view is on."
      action={{ title: 'Turn off', label: 'Turn off and show', onPress: toggleTradePrices }}
    >
      {children}
    </Notice>
  );
}
