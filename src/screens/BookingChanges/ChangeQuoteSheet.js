import { useNavigation } from '@react-navigation/native';

import { useChangeQuote, useSubmitChange } from '../../api/bookingChanges';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import { useTradePriceFormatter } from '../../components/Price';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { CardsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import useIsOnline from '../../hooks/useIsOnline';
import useSecondsUntil from '../../hooks/useSecondsUntil';
import { getProduct } from '../../products';
import { formatCountdown } from '../../utils/dates';
import { OFFLINE_REASON } from '../../utils/errorMessages';
import ChangeAmounts from './ChangeAmounts';
import getChangeErrorMessage from './changeMessages';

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
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const formatTradePrice = useTradePriceFormatter();
  const quoteQuery = useChangeQuote(booking.id, request);
  const submission = useSubmitChange(booking.id);
  const quote = quoteQuery.isFetching || quoteQuery.isError ? undefined : quoteQuery.data;
  const secondsLeft = useSecondsUntil(quote?.expiresAt ?? booking.createdAt);

  const submitError = quote && submission.variables === quote.id ? submission.error : null;
  const isExpired =
    Boolean(quote) && (secondsLeft === 0 || submitError?.code === 'change_quote_expired');
  const shortfallPaise = submitError?.details.shortfallPaise ?? quote?.shortfallPaise;

  function leaveFor(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  function getMainAction() {
    if (quoteQuery.isError || isExpired) {
      return {
        title: isExpired ? 'New quote' : 'Try again',
        isLoading: quoteQuery.isFetching,
        onPress: quoteQuery.refetch,
      };
    }
    if (shortfallPaise > 0) {
      return {
        title: `Top up ${formatTradePrice(shortfallPaise)}`,
        onPress: () => leaveFor('TopUp', { amountPaise: shortfallPaise }),
      };
    }
    return {
      title: confirmTitle,
      variant: request?.kind === 'cancel' ? 'danger' : 'primary',
      isDisabled: !quote || !isOnline,
      isLoading: submission.isPending,
      onPress: () => submission.mutate(quote.id, { onSuccess: onSubmitted }),
    };
  }

  const footer = (
    <Column gap="sm" isFlexible>
      {/* A long list of choices can push the amounts out of sight. */}
      {quote?.kind === 'cancel' && children && (
        <Text variant="label" align="center">
          Refund: {formatTradePrice(quote.refundPaise)}
        </Text>
      )}
      <Row>
        <Button title={dismissTitle} variant="secondary" isFlexible onPress={onClose} />
        <Button isFlexible {...getMainAction()} />
      </Row>
    </Column>
  );

  return (
    <Sheet footer={footer} onClose={onClose} {...sheetProps}>
      {children}
      {!isOnline && <Notice icon="wifi-off">{OFFLINE_REASON}</Notice>}
      {request === null && <Notice tone="info">{hint}</Notice>}
      {quoteQuery.isFetching && <CardsSkeleton cardCount={1} />}
      {quoteQuery.isError && !quoteQuery.isFetching && (
        <Notice
          tone="error"
          action={{ title: 'Get help', onPress: () => leaveFor('Help', { bookingId: booking.id }) }}
        >
          {getChangeErrorMessage(quoteQuery.error)}
        </Notice>
      )}
      {quote && (
        <>
          <ChangeAmounts quote={quote} supplierNoun={getProduct(booking.product).supplierNoun} />
          {shortfallPaise > 0 && (
            <Notice icon="wallet-outline">Your balance does not cover this.</Notice>
          )}
          {submitError && !shortfallPaise && (
            <Notice tone="error">{getChangeErrorMessage(submitError)}</Notice>
          )}
          <Text variant="caption" color={isExpired ? 'error' : 'textMuted'} align="center">
            {isExpired
              ? 'These amounts have expired.'
              : `These amounts hold for ${formatCountdown(secondsLeft)}`}
          </Text>
        </>
      )}
    </Sheet>
  );
}
