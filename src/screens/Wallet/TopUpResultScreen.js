import { useBalance } from '../../api/balance';
import { useTopUp } from '../../api/wallet';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import CustomerViewNotice from '../../components/CustomerViewNotice';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import Price, { TradeOnly } from '../../components/Price';
import PriceRow from '../../components/PriceRow';
import QueryContent from '../../components/QueryContent';
import Receipt from '../../components/Receipt';
import Screen from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import PAYMENT_METHODS from '../../constants/paymentMethods';
import { formatIndiaTime } from '../../utils/dates';
import openCheckout from './openCheckout';

const BANNERS = {
  pending: {
    tone: 'warning',
    isPending: true,
    title: 'Waiting for the bank',
    subtitle: 'This updates by itself',
  },
  settled: { tone: 'success', title: 'Top-up successful', subtitle: 'Added to your balance' },
  failed: { tone: 'error', title: 'Payment failed', subtitle: 'Your balance has not changed' },
  abandoned: {
    tone: 'neutral',
    title: 'Payment not completed',
    subtitle: 'The payment page has expired',
  },
};

function TopUpReceipt({ topUp }) {
  const balance = useBalance().data;
  return (
    <Receipt {...BANNERS[topUp.state]}>
      <Price paise={topUp.amountPaise} isTrade variant="display" align="center" />
      {Boolean(topUp.failureReason) && (
        <Text color="error" align="center">
          {topUp.failureReason}
        </Text>
      )}
      <Divider isDashed />
      <DetailRow
        label="Method"
        value={PAYMENT_METHODS.find(({ value }) => value === topUp.method).label}
      />
      <DetailRow label="Started" value={formatIndiaTime(topUp.createdAt)} />
      {Boolean(topUp.gatewayPaymentId) && (
        <DetailRow label="Reference" value={topUp.gatewayPaymentId} />
      )}
      {topUp.state === 'settled' && balance && (
        <PriceRow label="Balance now" paise={balance.balancePaise} isTrade />
      )}
    </Receipt>
  );
}

export default function TopUpResultScreen({ navigation, route }) {
  const topUpQuery = useTopUp(route.params.topUpId);
  const topUp = topUpQuery.data;
  const isUnpaid = ['failed', 'abandoned'].includes(topUp?.state);

  const footer = isUnpaid ? (
    <ActionBar
      title="Try again"
      onPress={() =>
        navigation.replace('TopUp', { amountPaise: topUp.amountPaise, method: topUp.method })
      }
    />
  ) : (
    <ActionBar title="Done" isAvailableOffline onPress={navigation.goBack} />
  );

  return (
    <Screen title="Top-up" footer={footer} onRefresh={topUpQuery.refetch}>
      <QueryContent query={topUpQuery} skeleton={<CardsSkeleton cardCount={1} />}>
        {data => <TopUpReceipt topUp={data} />}
      </QueryContent>
      {topUp?.state === 'pending' && (
        <>
          <Notice tone="info">
            If you have paid, you can leave this screen. The money is added as soon as the bank
            confirms.
          </Notice>
          <TradeOnly
            fallback={<CustomerViewNotice>The payment page shows the amount.</CustomerViewNotice>}
          >
            <Button
              title="Open the payment page"
              icon="open-in-new"
              variant="secondary"
              onPress={() => openCheckout(topUp)}
            />
          </TradeOnly>
        </>
      )}
      {isUnpaid && (
        <Notice tone="info">
          If your bank did take the money, we add it to your balance once the bank confirms.
        </Notice>
      )}
    </Screen>
  );
}
