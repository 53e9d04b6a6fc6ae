import { useState } from 'react';

import DateSheet from '../../../components/DateSheet';
import SearchField from '../../../components/SearchField';
import { formatDate } from '../../../utils/dates';

/** `previousDate` is that of the leg before, which this one cannot precede. */
export default function DateField({ label, date, previousDate, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SearchField
        label={label}
        value={date && formatDate(date)}
        placeholder="Choose date"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateSheet
          title={label}
          value={date}
          rangeStart={previousDate ?? undefined}
          minDate={previousDate ?? undefined}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
