import { useState } from 'react';

import { usePay, useReleaseHold } from '../../api/bookingGroups';
import { useCreateTopUp, useTopUp } from '../../api/wallet';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import CustomerViewButton from '../../components/CustomerViewButton';
import Footer from '../../components/Footer';
import { useBookingRestriction } from '../../components/KycNotice';
import Notice from '../../components/Notice';
import PaymentMethodList from '../../components/PaymentMethodList';
import { TradeOnly } from '../../components/Price';
import PriceRow from '../../components/PriceRow';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import SwipeToPay from '../../components/SwipeToPay';
import Text from '../../components/Text';
import useIsOnline from '../../hooks/useIsOnline';
import useSecondsUntil from '../../hooks/useSecondsUntil';
import { useIsTradePriceHidden, useToggleTradePrices } from '../../store/preferences';
import { getErrorMessage } from '../../utils/errorMessages';
import { calculateFunding } from '../../utils/funding';
import { formatPaise } from '../../utils/money';
import { formatParty, joinParts } from '../../utils/text';
import { showErrorToast } from '../../utils/toast';
import openCheckout from '../Wallet/openCheckout';
import AmountCard from './AmountCard';
import HoldCountdown from './HoldCountdown';

const REFUND_NOTE = 'If the booking fails, the money stays in your balance.';

function PayErrorNotice({ error }) {
  return error.isOutcomeUnknown ? (
    <Notice icon="cloud-alert-outline" title="We didn’t hear back.">
      This screen moves on by itself if the payment went through. You are never charged twice.
    </Notice>
  ) : (
    <Notice tone="error">{getErrorMessage(error)}</Notice>
  );
}

function TopUpNotice({ topUp, onOpenCheckout }) {
  if (topUp.state === 'pending') {
    return (
      <Notice
        tone="info"
        icon="progress-clock"
        title="Waiting for the bank."
        action={{ title: 'Reopen', onPress: onOpenCheckout }}
      >
        We book as soon as the money arrives.
      </Notice>
    );
  }
  return (
    topUp.state !== 'settled' && (
      <Notice tone="error">
        That payment did not go through. Try again, or choose another method.
      </Notice>
    )
  );
}

/** Pays for a held group from the balance, or tops up the shortfall first. */
export default function PaymentForm({ group, wallet }) {
  const isOnline = useIsOnline();
  const restriction = useBookingRestriction();
  const isTradePriceHidden = useIsTradePriceHidden();
  const toggleTradePrices = useToggleTradePrices();
  const secondsLeft = useSecondsUntil(group.holdExpiresAt);
  const pay = usePay();
  const releaseHold = useReleaseHold();
  const topUpCreation = useCreateTopUp();
  const topUp = useTopUp(topUpCreation.data?.id).data;
  const [method, setMethod] = useState('upi');
  const [isReleaseOpen, setIsReleaseOpen] = useState(false);

  const funding = calculateFunding(wallet, group.payablePaise);
  const { shortfallPaise } = funding;
  const disabledReason =
    secondsLeft === 0 ? getErrorMessage({ code: 'hold_expired' }) : restriction;

  // The top-up names the group, so the server pays it even if the app is suspended by then.
  function topUpShortfall() {
    topUpCreation.mutate(
      {
        amountPaise: shortfallPaise,
        method,
        bookingGroupId: group.id,
        expectedPayablePaise: group.payablePaise,
      },
      { onSuccess: openCheckout, onError: error => showErrorToast(error) },
    );
  }

  function renderFooter() {
    if (isTradePriceHidden) {
      return (
        <ActionBar
          title="Show amount and pay"
          icon="eye-outline"
          note="This turns off customer view."
          isAvailableOffline
          onPress={toggleTradePrices}
        />
      );
    }
    if (shortfallPaise > 0) {
      return (
        <ActionBar
          title={`Top up ${formatPaise(shortfallPaise)} and book`}
          icon="lock-outline"
          note={REFUND_NOTE}
          disabledReason={disabledReason}
          isLoading={topUpCreation.isPending}
          onPress={topUpShortfall}
        />
      );
    }
    if (disabledReason || !isOnline) {
      return (
        <ActionBar
          title={`Pay ${formatPaise(group.payablePaise)}`}
          disabledReason={disabledReason}
        />
      );
    }
    return (
      <Footer>
        <SwipeToPay
          title={`Swipe to pay ${formatPaise(group.payablePaise)}`}
          isLoading={pay.isPending}
          onPay={() => pay.mutate(group)}
        />
        <Text variant="caption" color="textMuted" align="center">
          {REFUND_NOTE}
        </Text>
      </Footer>
    );
  }

  return (
    <Screen
      title="Payment"
      subtitle={joinParts(group.title, formatParty(group.bookings[0].travellers))}
      actions={<CustomerViewButton />}
      footer={renderFooter()}
    >
      <TradeOnly>
        {pay.error && <PayErrorNotice error={pay.error} />}
        {topUp && <TopUpNotice topUp={topUp} onOpenCheckout={() => openCheckout(topUp)} />}
      </TradeOnly>
      <HoldCountdown group={group} secondsLeft={secondsLeft} />
      <TradeOnly
        fallback={
          <Card>
            <PriceRow label="Total" variant="total" paise={group.customerTotalPaise} />
          </Card>
        }
      >
        <AmountCard group={group} wallet={wallet} funding={funding} />
        {shortfallPaise > 0 && (
          <>
            <SectionHeader title="Pay the rest with" />
            <PaymentMethodList value={method} onChange={setMethod} />
          </>
        )}
      </TradeOnly>
      <Button
        title="Don’t book this"
        variant="secondary"
        isSmall
        onPress={() => setIsReleaseOpen(true)}
      />
      {isReleaseOpen && (
        <ConfirmSheet
          title="Give up this price?"
          message="Nothing is charged. The price may be different when you search again."
          confirmTitle="Give it up"
          cancelTitle="Keep it"
          isDanger
          isLoading={releaseHold.isPending}
          error={releaseHold.error}
          onConfirm={() => releaseHold.mutate(group.id)}
          onClose={() => setIsReleaseOpen(false)}
        />
      )}
    </Screen>
  );
}
