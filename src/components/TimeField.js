import { useState } from 'react';

import Button from './Button';
import ChipGroup from './ChipGroup';
import FieldFrame from './FieldFrame';
import SearchField from './SearchField';
import Sheet from './Sheet';

function createOptions(count, step) {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0')).map(
    value => ({ value, label: value }),
  );
}

const HOURS = createOptions(24, 1);
const MINUTES = createOptions(12, 5);

function NumberGrid({ label, ...groupProps }) {
  return (
    <FieldFrame label={label}>
      <ChipGroup label={label} columnCount={6} {...groupProps} />
    </FieldFrame>
  );
}

/** A time criterion of a search form, as `HH:mm`. */
export default function TimeField({ label, time, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = time.split(':');
  const close = () => setIsOpen(false);

  return (
    <>
      <SearchField label={label} value={time} onPress={() => setIsOpen(true)} {...fieldProps} />
      {isOpen && (
        <Sheet
          title={`${label}: ${time}`}
          subtitle="Local time, on the 24-hour clock"
          footer={<Button title="Done" isFlexible onPress={close} />}
          onClose={close}
        >
          <NumberGrid
            label="Hour"
            options={HOURS}
            value={hour}
            onChange={value => onChange(`${value}:${minute}`)}
          />
          <NumberGrid
            label="Minute"
            options={MINUTES}
            value={minute}
            onChange={value => onChange(`${hour}:${value}`)}
          />
        </Sheet>
      )}
    </>
  );
}
