import { StyleSheet } from 'react-native';

import { useAccount } from '../../api/account';
import AgencyAvatar from '../../components/AgencyAvatar';
import BalanceCard from '../../components/BalanceCard';
import Column from '../../components/Column';
import { HeaderFrame } from '../../components/Header';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { toIndiaTime } from '../../utils/dates';
import HeaderActions from './HeaderActions';

function getGreeting() {
  const hour = toIndiaTime().hour();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export default function HomeHeader() {
  const { user, agency } = useAccount().data ?? {};

  return (
    <HeaderFrame isHero>
      <Row gap="md">
        <AgencyAvatar />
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
        <HeaderActions />
      </Row>
      <BalanceCard />
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
