import { useState } from 'react';

import FormCard from '../../components/FormCard';
import MarkupSheet from '../../components/MarkupSheet';
import Notice from '../../components/Notice';
import Price, { TradeOnly } from '../../components/Price';
import PriceRow from '../../components/PriceRow';
import { formatAddOn } from '../../utils/addOns';
import { formatPaise } from '../../utils/money';
import { joinParts } from '../../utils/text';

/** The words that follow the amount in "You earn ₹…". */
function describeEarnings({ markupPaise, commissionPaise }) {
  if (commissionPaise === 0) {
    return ' in markup';
  }
  return markupPaise === 0
    ? ' in commission'
    : `, including ${formatPaise(commissionPaise)} commission`;
}

/** `markupPercent` is set while the markup is the agency's default percentage. */
export default function PriceCard({
  netPaise,
  commissionPaise,
  markupPaise,
  markupPercent,
  addOns,
  travellers,
  onChangeMarkup,
}) {
  const [isMarkupOpen, setIsMarkupOpen] = useState(false);
  const earnedPaise = markupPaise + commissionPaise;

  function saveMarkup(newMarkupPaise) {
    setIsMarkupOpen(false);
    onChangeMarkup(newMarkupPaise);
  }

  return (
    <FormCard title="Price" icon="currency-inr" gap="sm">
      <TradeOnly>
        <PriceRow label="Net price" paise={netPaise} />
        <PriceRow
          label={markupPercent ? `Your markup (${markupPercent}%)` : 'Your markup'}
          paise={markupPaise}
          action={{ title: 'Edit', label: 'Edit markup', onPress: () => setIsMarkupOpen(true) }}
        />
      </TradeOnly>
      <PriceRow label="Selling price" variant="subtotal" paise={netPaise + markupPaise} />
      {addOns.map((addOn, index) => (
        <PriceRow
          key={index}
          label={joinParts(
            formatAddOn(addOn),
            travellers.length > 1 && travellers[addOn.travellerIndex].name,
          )}
          paise={addOn.pricePaise}
        />
      ))}
      {earnedPaise > 0 && (
        <TradeOnly>
          <Notice tone="success" icon="trending-up">
            You earn <Price paise={earnedPaise} color="success" />
            {describeEarnings({ markupPaise, commissionPaise })}
          </Notice>
        </TradeOnly>
      )}
      {isMarkupOpen && (
        <MarkupSheet
          netPaise={netPaise}
          markupPaise={markupPaise}
          onSave={saveMarkup}
          onClose={() => setIsMarkupOpen(false)}
        />
      )}
    </FormCard>
  );
}
