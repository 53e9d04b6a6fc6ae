import { useNavigation } from '@react-navigation/native';

import { useChangeQuote, useSubmitChange } from '../../api/bookingChanges';
import useIsOnline from '../../hooks/useIsOnline';
import useSecondsUntil from '../../hooks/useSecondsUntil';
import { useIsTradePriceHidden } from '../../store/preferences';
import { formatPaise } from '../../utils/money';

/**
 * Prices `request`, unless it is null, and submits it. <ChangeQuote> draws the result, whose
 * `mainAction` is the props of the button that takes the next step.
 * @param {() => void} [options.onLeave] Runs before the flow opens another screen.
 */
export default function useChangeFlow({ booking, request, confirmTitle, onSubmitted, onLeave }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isTradePriceHidden = useIsTradePriceHidden();
  const quoteQuery = useChangeQuote(booking.id, request);
  const submission = useSubmitChange(booking.id);
  const quote = quoteQuery.isFetching || quoteQuery.isError ? undefined : quoteQuery.data;
  const secondsLeft = useSecondsUntil(quote?.expiresAt ?? booking.createdAt);

  const submitError = quote && submission.variables === quote.id ? submission.error : null;
  const isExpired =
    Boolean(quote) && (secondsLeft === 0 || submitError?.code === 'change_quote_expired');
  const shortfallPaise = submitError?.details.shortfallPaise ?? quote?.shortfallPaise;
  const isTopUpOffered = shortfallPaise > 0 && !isTradePriceHidden;

  function openScreen(routeName, params) {
    onLeave?.();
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
    if (isTopUpOffered) {
      return {
        title: `Top up ${formatPaise(shortfallPaise)}`,
        onPress: () => openScreen('TopUp', { amountPaise: shortfallPaise }),
      };
    }
    return {
      title: confirmTitle,
      variant: request?.kind === 'cancel' ? 'danger' : 'primary',
      // Customer view hides the amounts, and nothing is confirmed unseen.
      isDisabled: !quote || !isOnline || isTradePriceHidden,
      isLoading: submission.isPending,
      onPress: () => submission.mutate(quote.id, { onSuccess: onSubmitted }),
    };
  }

  return {
    quote,
    isPricing: quoteQuery.isFetching,
    quoteError: quoteQuery.isFetching ? null : quoteQuery.error,
    submitError,
    secondsLeft,
    isExpired,
    isTopUpOffered,
    mainAction: getMainAction(),
    openHelp: () => openScreen('Help', { bookingId: booking.id }),
  };
}
