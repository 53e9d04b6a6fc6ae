import { Image, StyleSheet, View } from 'react-native';

import { useAccount, useBranding } from '../../api/account';
import BalanceCard from '../../components/BalanceCard';
import Column from '../../components/Column';
import { HeaderFrame } from '../../components/Header';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import { MIN_TOUCH_SIZE, radius } from '../../constants/spacing';
import { toIndiaTime } from '../../utils/dates';
import { getInitials } from '../../utils/text';

function getGreeting() {
  const hour = toIndiaTime().hour();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export default function HomeHeader() {
  const { user, agency } = useAccount().data ?? {};
  const logoDataUrl = useBranding().data?.logoDataUrl;

  return (
    <HeaderFrame isHero>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          {logoDataUrl ? (
            <Image source={{ uri: logoDataUrl }} resizeMode="contain" style={styles.logo} />
          ) : (
            <Text variant="strong">{agency && getInitials(agency.name)}</Text>
          )}
        </View>
        <Column isFlexible>
          <Text variant="caption" color="textMutedInverse" numberOfLines={1}>
            {user ? `${getGreeting()}, ${user.name.split(' ')[0]}` : getGreeting()}
          </Text>
          <Row gap="xs">
            <Text
              role="heading"
              variant="heading"
              color="textInverse"
              numberOfLines={1}
              style={styles.name}
            >
              {agency?.name ?? 'Safardesk'}
            </Text>
            {agency?.kycStatus === 'active' && (
              <Icon name="check-decagram" size={17} color="successInverse" />
            )}
          </Row>
        </Column>
      </Row>
      <BalanceCard />
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  logo: { width: '100%', height: '100%', backgroundColor: colors.surface },
  name: { flexShrink: 1 },
});
