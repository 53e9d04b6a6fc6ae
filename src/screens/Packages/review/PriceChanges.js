import FormListCard from '../../../components/FormListCard';
import ListRow from '../../../components/ListRow';
import Price from '../../../components/Price';
import PRODUCTS from '../../../constants/products';
import { describeItem } from '../itemProducts';

/** The items whose price, date or time differs from the draft's. */
export default function PriceChanges({ results }) {
  const changedResults = results.filter(
    ({ item, quote, wasStale }) =>
      quote &&
      (wasStale ||
        quote.netPaise !== item.netPaise ||
        describeItem(quote).caption !== describeItem(item).caption),
  );

  return (
    changedResults.length > 0 && (
      <FormListCard title="Changed since you chose" icon="update">
        {changedResults.map(({ item, quote }) => {
          const { title, caption } = describeItem(quote);
          const differencePaise = quote.netPaise - item.netPaise;
          return (
            <ListRow
              key={item.key}
              icon={PRODUCTS[item.product].icon}
              title={title}
              subtitle={`Now ${caption}`}
              trailing={
                differencePaise !== 0 && (
                  <Price
                    paise={differencePaise}
                    isSigned
                    isTrade
                    color={differencePaise > 0 ? 'error' : 'success'}
                  />
                )
              }
            />
          );
        })}
      </FormListCard>
    )
  );
}
