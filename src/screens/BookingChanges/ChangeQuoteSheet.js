import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import { TradeOnly } from '../../components/Price';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import useIsOnline from '../../hooks/useIsOnline';
import { OFFLINE_REASON } from '../../utils/errorMessages';
import { formatPaise } from '../../utils/money';
import ChangeQuote from './ChangeQuote';
import useChangeFlow from './useChangeFlow';

/**
 * Prices `request`, and submits it when confirmed. While `request` is null it shows `hint` instead.
 * `children` go above the amounts.
 */
export default function ChangeQuoteSheet({
  booking,
  request,
  hint,
  confirmTitle,
  dismissTitle = 'Not now',
  onSubmitted,
  onClose,
  children,
  ...sheetProps
}) {
  const isOnline = useIsOnline();
  const flow = useChangeFlow({ booking, request, confirmTitle, onSubmitted, onLeave: onClose });

  const footer = (
    <Column gap="sm" isFlexible>
      {/* A long list of choices can push the amounts out of sight. */}
      {flow.quote?.kind === 'cancel' && children && (
        <TradeOnly>
          <Text variant="label" align="center">
            Refund: {formatPaise(flow.quote.refundPaise)}
          </Text>
        </TradeOnly>
      )}
      <Row align="stretch">
        <Button title={dismissTitle} variant="secondary" isFlexible onPress={onClose} />
        <Button isFlexible {...flow.mainAction} />
      </Row>
    </Column>
  );

  return (
    <Sheet footer={footer} onClose={onClose} {...sheetProps}>
      {children}
      {!isOnline && <Notice icon="wifi-off">{OFFLINE_REASON}</Notice>}
      {request === null && <Notice tone="info">{hint}</Notice>}
      <ChangeQuote booking={booking} flow={flow} />
    </Sheet>
  );
}
