import { useNavigation } from '@react-navigation/native';

import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import PRODUCTS from '../../constants/products';

export default function PackageLink({ packageId }) {
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        icon={PRODUCTS.package.icon}
        title="Part of a package"
        subtitle="See the whole trip, its itinerary and its price"
        onPress={() => navigation.navigate('PackageDetail', { packageId }, { pop: true })}
      />
    </ListCard>
  );
}
