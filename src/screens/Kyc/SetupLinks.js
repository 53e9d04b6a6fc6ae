import { useNavigation } from '@react-navigation/native';

import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import { TradeOnly } from '../../components/Price';
import SectionHeader from '../../components/SectionHeader';

const LINKS = [
  {
    routeName: 'Branding',
    icon: 'palette-outline',
    title: 'Add your logo',
    subtitle: 'It goes on every ticket and invoice',
  },
  {
    routeName: 'Markups',
    icon: 'percent-outline',
    title: 'Set your markups',
    subtitle: 'What you add to each product',
  },
  {
    routeName: 'TopUp',
    icon: 'wallet-plus-outline',
    title: 'Top up your balance',
    subtitle: 'Bookings are paid from it',
  },
];

/** What a new agency can set up while its documents are in review. */
export default function SetupLinks() {
  const navigation = useNavigation();

  return (
    <TradeOnly>
      <SectionHeader title="While you wait" />
      <ListCard>
        {LINKS.map(({ routeName, ...rowProps }) => (
          <ListRow key={routeName} {...rowProps} onPress={() => navigation.navigate(routeName)} />
        ))}
      </ListCard>
    </TradeOnly>
  );
}
