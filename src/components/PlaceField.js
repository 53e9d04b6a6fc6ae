import { useState } from 'react';

import DestinationSheet from './DestinationSheet';
import SearchField from './SearchField';

// A longer name would break mid-word at the large size.
const MAX_LARGE_NAME_LENGTH = 12;

/** A city, area or hotel criterion of a search form. */
export default function PlaceField({ label, place, isCityOnly, isLarge, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SearchField
        label={label}
        value={place?.name}
        caption={place?.parentName}
        isLarge={isLarge && place?.name.length <= MAX_LARGE_NAME_LENGTH}
        placeholder={isCityOnly ? 'Choose city' : 'City, area or hotel'}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DestinationSheet
          title={label}
          isCityOnly={isCityOnly}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
