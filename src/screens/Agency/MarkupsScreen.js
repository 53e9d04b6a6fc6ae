import { useMarkupRules } from '../../api/markupRules';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import PRODUCTS from '../../constants/products';
import { formatPaise } from '../../utils/money';

function describeRule(rule) {
  const value = Number(rule?.value ?? 0);
  if (value === 0) {
    return 'No markup';
  }
  if (rule.type === 'percent') {
    return `${value}% of net`;
  }
  return `${formatPaise(value)} per ${rule.appliesTo === 'per_pax' ? 'traveller' : 'booking'}`;
}

export default function MarkupsScreen({ navigation }) {
  const rulesQuery = useMarkupRules();
  return (
    <Screen title="Default markups" onRefresh={rulesQuery.refetch}>
      <Text color="textMuted">
        We add these to the net price of every new search. You can still change the markup of a
        single booking.
      </Text>
      <QueryContent query={rulesQuery} skeleton={<RowsSkeleton rowCount={9} />}>
        {({ items }) => (
          <ListCard>
            {Object.entries(PRODUCTS).map(([product, { label, icon }]) => {
              const rule = items.find(item => item.product === product);
              return (
                <ListRow
                  key={product}
                  icon={icon}
                  title={label}
                  subtitle={describeRule(rule)}
                  onPress={() => navigation.navigate('Markup', { product, rule })}
                />
              );
            })}
          </ListCard>
        )}
      </QueryContent>
    </Screen>
  );
}
