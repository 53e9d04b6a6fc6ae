import { useState } from 'react';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Pill from '../../../components/Pill';
import Price from '../../../components/Price';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { getProduct } from '../../../products';
import { needsRepricing, removeItem } from '../draft';
import { describeItem } from '../itemProducts';
import ItemSummary from '../ItemSummary';

function getFlag(draft, item) {
  if (needsRepricing(draft, item)) {
    return {
      tone: 'warning',
      title: 'Needs repricing',
      message: 'The trip has changed since you chose this. Review finds it again and reprices it.',
    };
  }
  return (
    item.isUnavailable && {
      tone: 'error',
      title: 'Unavailable',
      message: 'This can no longer be booked. Change or remove it.',
    }
  );
}

/** A picked item. It opens a sheet in which it is changed or removed. */
export default function ItemRow({ draft, item, sellPaise, onChange, onPick }) {
  const [isOpen, setIsOpen] = useState(false);
  const { Itinerary } = getProduct(item.product);
  const { title } = describeItem(item);
  const flag = getFlag(draft, item);

  function changeItem() {
    setIsOpen(false);
    onPick(item);
  }

  const footer = (
    <>
      <Button
        title="Remove"
        variant="secondary"
        isFlexible
        onPress={() => onChange(removeItem(draft, item.key))}
      />
      <Button title="Change" isFlexible onPress={changeItem} />
    </>
  );

  return (
    <>
      <ItemSummary
        item={item}
        trailing={<Price paise={sellPaise} color={flag ? 'textMuted' : 'text'} />}
        onPress={() => setIsOpen(true)}
      >
        {flag && (
          <Row>
            <Pill title={flag.title} tone={flag.tone} />
          </Row>
        )}
      </ItemSummary>
      {isOpen && (
        <Sheet title={title} footer={footer} onClose={() => setIsOpen(false)}>
          {flag && <Notice tone={flag.tone}>{flag.message}</Notice>}
          <Card>
            <Itinerary details={item.details} />
          </Card>
        </Sheet>
      )}
    </>
  );
}
