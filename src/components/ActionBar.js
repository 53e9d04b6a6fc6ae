import useIsOnline from '../hooks/useIsOnline';
import { OFFLINE_REASON } from '../utils/errorMessages';
import Button from './Button';
import Column from './Column';
import Footer from './Footer';
import Price from './Price';
import Row from './Row';
import Text from './Text';

/**
 * A screen's footer with its main button, to which other props go. A `disabledReason` disables the
 * button and says why, as being offline does unless `isAvailableOffline`. With `totalPaise`, the
 * total and its `totalCaption` stand beside the button.
 */
export default function ActionBar({
  totalPaise,
  totalCaption,
  note,
  disabledReason,
  isAvailableOffline,
  ...buttonProps
}) {
  const isOnline = useIsOnline();
  const reason = isOnline || isAvailableOffline ? disabledReason : OFFLINE_REASON;
  const button = <Button isDisabled={Boolean(reason)} {...buttonProps} />;

  return (
    <Footer>
      {totalPaise === undefined ? (
        button
      ) : (
        <Row gap="md">
          <Column isFlexible>
            <Price paise={totalPaise} variant="title" />
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {totalCaption}
            </Text>
          </Column>
          {button}
        </Row>
      )}
      {Boolean(reason || note) && (
        <Text variant="caption" color={reason ? 'warning' : 'textMuted'} align="center">
          {reason || note}
        </Text>
      )}
    </Footer>
  );
}
