import { useState } from 'react';

import DateSheet from './DateSheet';
import SearchField from './SearchField';
import { formatDate } from '../utils/dates';

/** A date criterion of a search form. It cannot precede `previousDate`, such as an outbound date. */
export default function DateField({ label, date, previousDate, maxDate, onChange, ...fieldProps }) {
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
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
