import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useBalance } from '../api/balance';
import { useHome } from '../api/home';
import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import { textVariants } from '../constants/typography';
import { formatDate, getToday } from '../utils/dates';
import Button from './Button';
import Column from './Column';
import CustomerViewButton from './CustomerViewButton';
import Gradient from './Gradient';
import LinkButton from './LinkButton';
import Price, { TradeOnly, useTradePriceFormatter } from './Price';
import Row from './Row';
import Skeleton, { SkeletonBlock } from './Skeleton';
import Text from './Text';

// A longer amount takes the smaller size, so that it fits beside the button at 360 points.
const MAX_LARGE_DIGIT_COUNT = 8;

function BalanceAmount({ paise }) {
  const formatTradePrice = useTradePriceFormatter();
  const [, prefix, rupees, fraction] = formatTradePrice(paise).match(/^(.*₹)([^.]*)(.*)$/);
  const variant = rupees.length > MAX_LARGE_DIGIT_COUNT ? 'title' : 'display';

  return (
    <Text
      variant={variant}
      color="textInverse"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.amount}
    >
      <Text variant={variant} color="accent">
        {prefix}
      </Text>
      {rupees}
      <Text variant="heading" color="textMutedInverse">
        {fraction}
      </Text>
    </Text>
  );
}

function Balance({ query }) {
  if (query.data) {
    return (
      <Row gap="none">
        <BalanceAmount paise={query.data.balancePaise} />
        <CustomerViewButton variant="plain" color="textMutedInverse" style={styles.eye} />
      </Row>
    );
  }
  return (
    <View style={styles.placeholder}>
      {query.isError || query.isPaused ? (
        <LinkButton title="Not loaded. Retry" color="accent" onPress={query.refetch} />
      ) : (
        <Skeleton>
          <SkeletonBlock width={140} height={26} color="primaryLight" />
        </Skeleton>
      )}
    </View>
  );
}

/** The card in the header of Home and Wallet. */
export default function BalanceCard() {
  const navigation = useNavigation();
  const balanceQuery = useBalance();
  const earnedPaise = useHome().data?.earnedPaise ?? null;

  return (
    <View role="group" aria-label="Balance" style={styles.card}>
      <Gradient startColor={colors.primaryLight} endColor={colors.primary} />
      <View style={styles.glow} />
      <Row gap="none">
        <Column isFlexible>
          <Text variant="overline" color="textMutedInverse">
            Balance
          </Text>
          <Balance query={balanceQuery} />
        </Column>
        <Button
          title="Top up"
          icon="plus"
          variant="accent"
          isSmall
          isRound
          onPress={() => navigation.navigate('TopUp')}
        />
      </Row>
      <Row justify="space-between" isWrapping gap="xs" style={styles.details}>
        {balanceQuery.data && (
          <Text variant="caption" color="textMutedInverse">
            Credit limit{' '}
            <Price
              paise={balanceQuery.data.creditLimitPaise}
              isTrade
              variant="captionStrong"
              color="textInverse"
            />
          </Text>
        )}
        {earnedPaise !== null && (
          <TradeOnly>
            <Text variant="caption" color="textMutedInverse">
              Earned in {formatDate(getToday(), 'MMMM')}{' '}
              <Price paise={earnedPaise} variant="captionStrong" color="successInverse" />
            </Text>
          </TradeOnly>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    borderRadius: 22,
  },
  glow: {
    position: 'absolute',
    top: -50,
    right: -30,
    width: 130,
    height: 130,
    borderRadius: radius.pill,
    backgroundColor: colors.accentGlow,
  },
  // Keeps the card's height while the amounts load.
  details: { minHeight: textVariants.caption.lineHeight },
  amount: { flexShrink: 1 },
  eye: { marginVertical: -spacing.sm, marginLeft: -spacing.xs },
  placeholder: { height: 34, justifyContent: 'center', alignItems: 'flex-start' },
});
