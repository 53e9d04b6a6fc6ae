import { useState } from 'react';

import DestinationSheet from './DestinationSheet';
import SearchField from './SearchField';

/** A city, area or hotel criterion of a search form. */
export default function PlaceField({ label, place, isCityOnly, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SearchField
        label={label}
        value={place?.name}
        caption={place?.parentName}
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
